import { fold } from '#shared/text';

/** "Zoë O'Neil-Díaz" gives zoe, oneil and diaz. */
export const wordsOfName = (name) => [
  ...new Set(
    fold(name)
      .replace(/['’]/g, '')
      .match(/[\p{L}\p{M}\p{N}]+/gu),
  ),
];
