export const STAFF_ROLES = ['owner', 'marketing', 'helpdesk', 'finance'];
