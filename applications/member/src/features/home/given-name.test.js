import { givenName } from './given-name';

test.each([
  ['Ana de Souza', 'Ana'],
  ['Dr Ana de Souza', 'Ana'],
  ['Prof. Dr. Ana Souza', 'Ana'],
  ['Dr de Souza', 'Dr de Souza'],
  ['Mrs Souza', 'Mrs Souza'],
  ['A. Souza', 'A. Souza'],
  ['Drew', 'Drew'],
  ['Dame', 'Dame'],
])('%s is greeted as %s', (name, greeted) => expect(givenName(name)).toBe(greeted));
