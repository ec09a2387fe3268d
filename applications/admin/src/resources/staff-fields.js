import { choice } from '../fields/plain-types.jsx';

export const ROLE_FIELD = {
  name: 'role',
  label: 'Role',
  hint: 'Helpdesk finds and helps members. Marketing runs units, products, stock and offers. Finance reads the overview and reports. An owner does everything.',
  type: choice({
    helpdesk: 'Helpdesk',
    marketing: 'Marketing',
    finance: 'Finance',
    owner: 'Owner',
  }),
};
