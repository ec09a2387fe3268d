import { editRoute } from '#modules/admin-writes';
import { recordChanged } from '#modules/change-log';
import {
  adminUnitResponse,
  getUnitForAdmin,
  presentUnitToAdmin,
  unitChanges,
} from '#modules/units';
import { idParams } from '#platform/http/paging';
import { editUnit } from './close-unit.js';

export function unitChangeRoutes(api, club) {
  api.patch(
    '/admin/units/:id',
    editRoute(
      club,
      {
        roles: ['owner', 'marketing'],
        summary:
          'Change a unit. Closing it, with `active: false`, refunds the vouchers tied to it.',
        change: recordChanged('units', 'unit'),
        params: idParams,
        body: unitChanges,
        response: adminUnitResponse,
      },
      {
        read: (joined, { params }) => getUnitForAdmin(joined, params.id),
        save: async (joined, { params, body }) =>
          presentUnitToAdmin(await editUnit(joined, params.id, body), club.settings),
      },
    ),
  );
}
