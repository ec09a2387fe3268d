import { editRoute } from '#modules/admin-writes';
import { fieldsChanged } from '#modules/change-log';
import { forAdmin } from '#platform/http/access';
import { pageResponse } from '#platform/http/paging';
import { programmeChanges } from '#shared/schemas/programme';
import { changeProgramme } from './change-programme.js';
import { getCategories, getProgramme, getVersions } from './get-programme.js';
import { categoryResponse, programmeResponse, versionResponse, versionsQuery } from './schemas.js';

export function programmeRoutes(api, club) {
  api.get(
    '/admin/programme',
    forAdmin({
      roles: ['owner'],
      summary: 'What purchases earn, and what cashback pays for',
      response: { 200: programmeResponse },
    }),
    () => getProgramme(club),
  );

  api.patch(
    '/admin/programme',
    editRoute(
      club,
      {
        roles: ['owner'],
        summary: 'Change the programme for sales from now on',
        change: fieldsChanged('programme', 'Changed the programme'),
        body: programmeChanges,
        response: programmeResponse,
      },
      {
        read: getProgramme,
        save: (joined, { admin, body }) => changeProgramme(joined, admin, body),
      },
    ),
  );

  api.get(
    '/admin/programme/versions',
    forAdmin({
      roles: ['owner'],
      summary: 'Every version of the programme, newest first',
      querystring: versionsQuery,
      response: { 200: pageResponse(versionResponse) },
    }),
    ({ query }) => getVersions(club, query),
  );

  api.get(
    '/admin/programme/categories',
    forAdmin({
      roles: ['owner'],
      summary: "The catalogue's categories, any of which can be excluded",
      response: { 200: pageResponse(categoryResponse) },
    }),
    () => getCategories(club),
  );
}
