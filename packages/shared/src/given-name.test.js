import { expect, test } from 'vitest';
import { givenName } from './given-name.js';

test.each([
  ['Ana de Souza', 'Ana'],
  ['Dr Ana de Souza', 'Ana'],
  ['Prof. Dr. Ana Souza', 'Ana'],
  ['Dr de Souza', 'Dr de Souza'],
  ['Mrs Souza', 'Mrs Souza'],
  ['A. Souza', 'A. Souza'],
  ['de Souza, Ana', 'Ana'],
  ['SOUZA,ANA MARIA', 'ANA'],
  ['Souza, Dr Ana Maria', 'Ana'],
  ['Ana Souza, Jr.', 'Ana'],
  ['Drew', 'Drew'],
  ['Dame', 'Dame'],
])('%s is greeted as %s', (name, greeted) => expect(givenName(name)).toBe(greeted));
