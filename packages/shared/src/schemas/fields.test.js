import { expect, test, vi } from 'vitest';
import { email } from './account.js';
import { text } from './fields.js';

test('text that is too long reaches no later check', () => {
  const check = vi.fn(() => true);
  expect(text(5).refine(check).safeParse('123456').success).toBe(false);
  expect(check).not.toHaveBeenCalled();
});

test('an e-mail address that is too long is refused for its length alone', () => {
  const { issues } = email.safeParse('@'.repeat(255)).error;
  expect(issues.map(({ message }) => message)).toEqual(['Use at most 254 characters.']);
});
