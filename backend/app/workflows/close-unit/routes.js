import { recordChanged } from '#modules/change-log';
import { adminUnitResponse, presentUnitToAdmin, unitChanges } from '#modules/units';
import { forAdmin } from '#platform/http/access';
import { idParams } from '#platform/http/paging';
import { editUnit } from './close-unit.js';

export function unitChangeRoutes(api, club) {
  api.patch(
    '/admin/units/:id',
    forAdmin({
      roles: ['owner', 'marketing'],
      summary: 'Change a unit. Closing it, with `active: false`, refunds the vouchers tied to it.',
      change: recordChanged('units', 'unit'),
      params: idParams,
      body: unitChanges,
      response: { 200: adminUnitResponse },
    }),
    async ({ params, body }) =>
      presentUnitToAdmin(await editUnit(club, params.id, body), club.settings),
  );
}
