import { expect, test } from 'vitest';
import { email, profileChanges, readableEmail } from './account.js';

test('an international domain is one address however it is written', () => {
  const spellings = [
    'info@bücher.example',
    'Info@BU\u0308CHER.example',
    'info@xn--bcher-kva.example',
  ];
  for (const typed of spellings) expect(email.parse(typed)).toBe('info@xn--bcher-kva.example');
  expect(readableEmail('info@xn--bcher-kva.example')).toBe('info@bücher.example');
});

test('what is no address is still refused', () => {
  for (const typed of ['ü', 'a@b', 'a@bü cher.example', 'a@b.example@ü.example', 'a b@ü.example']) {
    expect(email.safeParse(typed).success).toBe(false);
  }
});

test('an address that only looks encoded is shown as it is', () => {
  expect(readableEmail('a@xn--9.example')).toBe('a@xn--9.example');
});

test('a name needs something that can be seen', () => {
  const accepts = (name) => profileChanges(() => 0).safeParse({ name }).success;
  expect(['\u200b', '\u3164', '\u2800 \u200d', '\u00ad'].filter(accepts)).toEqual([]);
  expect(['李', 'می\u200cنا', "O'Neil"].every(accepts)).toBe(true);
});
