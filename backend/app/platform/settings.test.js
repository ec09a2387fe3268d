import { expect, test } from 'vitest';
import { readSettings } from './settings.js';

test('a time zone is named by its place, because BST would mean Dhaka', () => {
  expect(readSettings({ CLUB_TIME_ZONE: 'Europe/London' }).timeZone).toBe('Europe/London');
  expect(() => readSettings({ CLUB_TIME_ZONE: 'BST' })).toThrow(
    'CLUB_TIME_ZONE must be a time zone',
  );
});
