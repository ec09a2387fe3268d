import { z } from 'zod';
import { editRoute } from '#modules/admin-writes';
import { fieldsChanged } from '#modules/change-log';
import { forAdmin } from '#platform/http/access';
import { idParams, pageResponse } from '#platform/http/paging';
import { instantResponse } from '#platform/http/responses';
import { newStaffMember, roleChange } from '#shared/schemas/staff';
import {
  addStaffMember,
  changeRole,
  getStaff,
  getStaffMember,
  removeStaffMember,
  resetStaffPassword,
} from './staff.js';

const staffResponse = roleChange.extend({
  id: z.string(),
  email: z.string(),
  createdAt: instantResponse,
});

const passwordResponse = staffResponse.extend({
  password: z.string().describe('Generated, and shown only in this response'),
});

const change = (action) => ({
  resource: 'staff',
  action,
  describe: ({ result: { email, role } }) => ({ label: email, details: { role } }),
});

export function staffRoutes(api, club) {
  api.get(
    '/admin/staff',
    forAdmin({
      roles: ['owner'],
      summary: 'Every administrator, by e-mail address',
      response: { 200: pageResponse(staffResponse) },
    }),
    () => getStaff(club),
  );

  api.get(
    '/admin/staff/:id',
    forAdmin({
      roles: ['owner'],
      summary: 'One administrator',
      params: idParams,
      response: { 200: staffResponse },
    }),
    ({ params }) => getStaffMember(club, params.id),
  );

  api.post(
    '/admin/staff',
    forAdmin({
      roles: ['owner'],
      summary: 'Add an administrator',
      change: change('Added an administrator'),
      body: newStaffMember,
      response: { 201: passwordResponse },
    }),
    ({ body }, reply) => {
      reply.code(201);
      return addStaffMember(club, body);
    },
  );

  api.patch(
    '/admin/staff/:id',
    editRoute(
      club,
      {
        roles: ['owner'],
        summary: "Change an administrator's role, which ends their sign-ins",
        change: fieldsChanged('staff', 'Changed a role'),
        params: idParams,
        body: roleChange,
        response: staffResponse,
      },
      {
        read: (joined, { params }) => getStaffMember(joined, params.id),
        save: (joined, { params, body }) => changeRole(joined, params.id, body.role),
      },
    ),
  );

  api.post(
    '/admin/staff/:id/passwords',
    forAdmin({
      roles: ['owner'],
      summary: "Replace an administrator's password, which ends their sign-ins",
      change: change("Replaced an administrator's password"),
      params: idParams,
      response: { 201: passwordResponse },
    }),
    ({ params }, reply) => {
      reply.code(201);
      return resetStaffPassword(club, params.id);
    },
  );

  api.delete(
    '/admin/staff/:id',
    forAdmin({
      roles: ['owner'],
      summary: "End an administrator's access",
      change: change('Removed an administrator'),
      params: idParams,
      response: { 200: staffResponse },
    }),
    ({ params }) => removeStaffMember(club, params.id),
  );
}
