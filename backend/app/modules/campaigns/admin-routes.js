import { createRoute, editRoute } from '#modules/admin-writes';
import { keepFields, recordAdded, recordChanged } from '#modules/change-log';
import { forAdmin } from '#platform/http/access';
import { idParams, pageResponse } from '#platform/http/paging';
import { campaignChanges, newCampaign } from '#shared/schemas/campaign';
import { getCampaignForAdmin, getCampaignsForAdmin, withLinkedRecords } from './get-campaigns.js';
import { createCampaign, editCampaign } from './save-campaign.js';
import {
  adminCampaignDetailResponse,
  adminCampaignResponse,
  campaignSearch,
  sendingResponse,
} from './schemas.js';
import { previewSending, sendCampaign } from './send-campaign.js';

export function adminCampaignRoutes(api, club) {
  api.get(
    '/admin/campaigns',
    forAdmin({
      roles: ['owner', 'marketing'],
      summary: 'Search every campaign by title',
      querystring: campaignSearch,
      response: { 200: pageResponse(adminCampaignResponse) },
    }),
    ({ query }) => getCampaignsForAdmin(club, query),
  );

  api.get(
    '/admin/campaigns/:id',
    forAdmin({
      roles: ['owner', 'marketing'],
      summary: 'One campaign',
      params: idParams,
      response: { 200: adminCampaignDetailResponse },
    }),
    ({ params }) => getCampaignForAdmin(club, params.id),
  );

  api.post(
    '/admin/campaigns',
    createRoute(
      club,
      {
        roles: ['owner', 'marketing'],
        summary: 'Add a campaign',
        change: recordAdded('campaigns', 'campaign'),
        body: newCampaign,
        response: adminCampaignDetailResponse,
      },
      async (joined, { body }) => withLinkedRecords(joined, await createCampaign(joined, body)),
    ),
  );

  api.patch(
    '/admin/campaigns/:id',
    editRoute(
      club,
      {
        roles: ['owner', 'marketing'],
        summary: 'Change a campaign',
        change: recordChanged('campaigns', 'campaign'),
        params: idParams,
        body: campaignChanges,
        response: adminCampaignDetailResponse,
      },
      {
        read: (joined, { params }) => getCampaignForAdmin(joined, params.id),
        save: async (joined, { params, body }) =>
          withLinkedRecords(joined, await editCampaign(joined, params.id, body)),
      },
    ),
  );

  api.get(
    '/admin/campaigns/:id/audience',
    forAdmin({
      roles: ['owner', 'marketing'],
      summary: "How many members will get a campaign's message, or got it",
      params: idParams,
      response: { 200: sendingResponse },
    }),
    ({ params }) => previewSending(club, params.id),
  );

  api.post(
    '/admin/campaigns/:id/send',
    forAdmin({
      roles: ['owner', 'marketing'],
      summary: "Send a campaign's message to opted-in members. Sending twice sends once.",
      change: {
        resource: 'campaigns',
        action: "Sent a campaign's message",
        describe: keepFields('recipients'),
        madeChange: ({ before }) => !before.wasSent,
      },
      params: idParams,
      response: { 200: sendingResponse },
    }),
    async (request) => {
      const { wasSent, ...sending } = await sendCampaign(club, request.params.id);
      request.recordBefore = { wasSent };
      return sending;
    },
  );
}
