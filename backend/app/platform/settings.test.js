import { expect, test } from 'vitest';
import { readSettings } from './settings.js';

test('a time zone is named by its place, because BST would mean Dhaka', () => {
  expect(readSettings({ CLUB_TIME_ZONE: 'Europe/London' }).timeZone).toBe('Europe/London');
  expect(() => readSettings({ CLUB_TIME_ZONE: 'BST' })).toThrow(
    'CLUB_TIME_ZONE must be a time zone',
  );
});

test('TRUST_PROXY names addresses, and a count or a yes is refused', () => {
  for (const TRUST_PROXY of ['loopback', '10.0.0.0/8, ::1', '127.0.0.1']) {
    expect(readSettings({ TRUST_PROXY }).trustProxy).toBe(TRUST_PROXY);
  }
  for (const TRUST_PROXY of ['1', 'true', 'loopback,2']) {
    expect(() => readSettings({ TRUST_PROXY })).toThrow("TRUST_PROXY must list the proxy's");
  }
});
