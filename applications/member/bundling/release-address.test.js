import { checkReleaseAddress } from './release-address';

test.each([
  ['ios', 'http://club.example'],
  ['android', 'http://club.example'],
  ['android', undefined],
])('a release for %s refuses the address %s', (platform, address) => {
  expect(() => checkReleaseAddress({ dev: false, platform }, address)).toThrow(/https:\/\//);
});

test.each([
  [{ dev: false, platform: 'ios' }, 'https://club.example'],
  [{ dev: true, platform: 'android' }, 'http://192.168.1.2:4000'],
  [{ dev: false, platform: 'web' }, undefined],
])('the bundle %j takes the address %s', (bundle, address) => {
  expect(() => checkReleaseAddress(bundle, address)).not.toThrow();
});
