import { expect, test } from 'vitest';
import { expoGoAdvice } from './expo-go.js';

test("the advice follows the app's SDK, and says what an iPhone needs", () => {
  expect(expoGoAdvice('~61.0.3')).toMatch(/SDK 61[^]*sdkVersion=61&[^]*iPhone[^]*expo login/);
});
