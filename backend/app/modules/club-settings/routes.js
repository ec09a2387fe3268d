import { editRoute } from '#modules/admin-writes';
import { fieldsChanged } from '#modules/change-log';
import { forAdmin } from '#platform/http/access';
import { clubSettingsChanges } from '#shared/schemas/club-settings';
import { settingsResponse } from './schemas.js';
import { editSettings, getSettings } from './settings.js';

export function clubSettingsRoutes(api, club) {
  api.get(
    '/admin/settings',
    forAdmin({
      roles: ['owner'],
      summary: "The club's settings, with the helpdesk's limits",
      response: { 200: settingsResponse },
    }),
    () => getSettings(club),
  );

  api.patch(
    '/admin/settings',
    editRoute(
      club,
      {
        roles: ['owner'],
        summary: "Change the club's settings, on every server",
        change: fieldsChanged('settings', 'Changed the settings'),
        body: clubSettingsChanges,
        response: settingsResponse,
      },
      { read: getSettings, save: (joined, { body }) => editSettings(joined, body) },
    ),
  );
}
