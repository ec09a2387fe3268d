import { findLinks } from './find-links';

test.each([
  ['Book at www.example.com/club.', ['https://www.example.com/club']],
  ['Call +44 (0)117 496 0000, or (11) 5555-0100.', ['tel:+441174960000', 'tel:1155550100']],
  ['Write to gym@example.com or gym@example.com', ['mailto:gym@example.com']],
  ['Quote CLUB123456789 by 2027-01-31 for 12.50 off, 09.00-17.00.', []],
  ['Not file:///etc/passwd or javascript:alert(1)', []],
])('%s', (text, hrefs) => expect(findLinks(text).map(({ href }) => href)).toEqual(hrefs));
