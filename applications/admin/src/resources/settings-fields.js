import { picture } from '../fields/pictures.jsx';
import { money, text, wholeNumber, yesNo } from '../fields/plain-types.jsx';

const LIMIT_HINT = 'For each person on the helpdesk, over any 24 hours. Missed receipts count too.';

export const SETTINGS_FIELDS = [
  { name: 'name', label: "Club's name", type: text, width: 6 },
  { name: 'logoUrl', label: 'Logo', type: picture, optional: true, width: 6 },
  { name: 'contactPhone', label: 'Contact phone', type: text, optional: true, width: 4 },
  { name: 'contactEmail', label: 'Contact e-mail', type: text, optional: true, width: 4 },
  { name: 'contactWebsite', label: 'Website', type: text, optional: true, width: 4 },
  {
    name: 'taxIdLabel',
    label: 'What the tax ID is called',
    hint: 'Such as CPF or NIF.',
    type: text,
    width: 6,
  },
  {
    name: 'minAppVersion',
    label: 'Oldest app version allowed',
    hint: 'Such as 1.2.0. Older apps ask their member to update.',
    type: text,
    optional: true,
    width: 6,
  },
  { name: 'taxIdRequired', label: 'A tax ID is needed to join', type: yesNo },
  {
    name: 'helpdeskPointsLimit',
    label: "Helpdesk's limit in points",
    hint: LIMIT_HINT,
    type: wholeNumber,
    width: 6,
  },
  {
    name: 'helpdeskCashbackLimit',
    label: "Helpdesk's limit in cashback",
    hint: LIMIT_HINT,
    type: money,
    width: 6,
  },
];
