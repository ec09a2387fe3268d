import { z } from 'zod';
import { STAFF_ROLES } from '../staff-roles.js';
import { email } from './account.js';

export const roleChange = z.object({
  role: z.enum(STAFF_ROLES, 'Choose owner, marketing, helpdesk or finance.'),
});

export const newStaffMember = roleChange.extend({ email });
