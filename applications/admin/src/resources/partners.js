import { partnerChanges } from '@pharmacy-club/shared/schemas/partner';
import { picture } from '../fields/pictures.jsx';
import { longText, text } from '../fields/plain-types.jsx';

export const partners = {
  path: 'partners',
  title: 'Partners',
  noun: 'partner',
  about: 'Other businesses that give members a benefit.',
  searchBy: 'name',
  deactivation: { effect: 'Members no longer see it.' },
  schema: partnerChanges,
  fields: [
    { name: 'name', label: 'Name', type: text, width: 8, column: 1 },
    { name: 'category', label: 'Category', type: text, optional: true, width: 4, column: 2 },
    { name: 'benefit', label: 'Benefit', type: text, column: 3 },
    { name: 'instructions', label: 'How to claim it', type: longText, optional: true },
    { name: 'logoUrl', label: 'Logo', type: picture, optional: true },
  ],
};
