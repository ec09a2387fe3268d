import { forAdmin } from '#backend/http/access';
import { idParams, pageAnswer } from '#backend/http/paging';
import { campaignChanges, newCampaign } from '#shared/schemas/campaign';
import { findCampaign } from './repository.js';
import { createCampaign, editCampaign, requireCampaign } from './save-campaign.js';
import {
  adminCampaignAnswer,
  adminCampaignDetailAnswer,
  campaignSearch,
  sendingAnswer,
} from './schemas.js';
import { previewSending, sendCampaign } from './send-campaign.js';
import { showCampaignsToAdmin, showCampaignToAdmin } from './show-campaigns.js';

export function adminCampaignRoutes(api, club) {
  api.get(
    '/admin/campaigns',
    forAdmin({
      summary: 'Search every campaign by title',
      querystring: campaignSearch,
      response: { 200: pageAnswer(adminCampaignAnswer) },
    }),
    ({ query }) => showCampaignsToAdmin(club, query),
  );

  api.get(
    '/admin/campaigns/:id',
    forAdmin({
      summary: 'One campaign',
      params: idParams,
      response: { 200: adminCampaignDetailAnswer },
    }),
    async ({ params }) =>
      showCampaignToAdmin(club, requireCampaign(await findCampaign(club.db.read, params.id))),
  );

  api.post(
    '/admin/campaigns',
    forAdmin({
      summary: 'Add a campaign',
      body: newCampaign,
      response: { 201: adminCampaignDetailAnswer },
    }),
    async ({ body }, reply) => {
      const campaign = await showCampaignToAdmin(club, await createCampaign(club, body));
      return reply.code(201).send(campaign);
    },
  );

  api.patch(
    '/admin/campaigns/:id',
    forAdmin({
      summary: 'Change a campaign',
      params: idParams,
      body: campaignChanges,
      response: { 200: adminCampaignDetailAnswer },
    }),
    async ({ params, body }) =>
      showCampaignToAdmin(club, await editCampaign(club, params.id, body)),
  );

  api.get(
    '/admin/campaigns/:id/audience',
    forAdmin({
      summary: "How many members will get a campaign's message, or got it",
      params: idParams,
      response: { 200: sendingAnswer },
    }),
    ({ params }) => previewSending(club, params.id),
  );

  api.post(
    '/admin/campaigns/:id/send',
    forAdmin({
      summary: "Send a campaign's message to opted-in members. Sending twice sends once.",
      params: idParams,
      response: { 200: sendingAnswer },
    }),
    ({ params }) => sendCampaign(club, params.id),
  );
}
