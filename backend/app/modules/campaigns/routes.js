import { forAnyone, forMember } from '#platform/http/access';
import { idParams, pageResponse } from '#platform/http/paging';
import { noContent } from '#platform/http/responses';
import { adminCampaignRoutes } from './admin-routes.js';
import { getCampaign, getPublicCampaigns, getRunningCampaigns } from './get-campaigns.js';
import { acknowledgeMessage, readInbox } from './inbox.js';
import {
  campaignDetailResponse,
  campaignPage,
  campaignResponse,
  messageResponse,
} from './schemas.js';

const asList = { querystring: campaignPage, response: { 200: pageResponse(campaignResponse) } };

export function campaignRoutes(api, club) {
  api.get(
    '/campaigns',
    forMember({ summary: 'Running campaigns, latest first', ...asList }),
    ({ query }) => getRunningCampaigns(club, query),
  );

  api.get(
    '/public/campaigns',
    forAnyone({ summary: 'Running campaigns that are past their early access', ...asList }),
    ({ query }) => getPublicCampaigns(club, query),
  );

  api.get(
    '/campaigns/:id',
    forMember({
      summary: 'A running campaign, with its units and products',
      params: idParams,
      response: { 200: campaignDetailResponse },
    }),
    ({ params, member }) => getCampaign(club, params.id, member.homeUnitId),
  );

  api.get(
    '/me/messages',
    forMember({
      summary: 'Campaign messages that have not been acknowledged, oldest first',
      response: { 200: pageResponse(messageResponse) },
    }),
    async ({ member }) => ({ items: await readInbox(club, member), nextCursor: null }),
  );

  api.delete(
    '/me/messages/:id',
    forMember({ summary: 'Acknowledge a message', params: idParams, response: { 204: noContent } }),
    async ({ member, params }, reply) => {
      await acknowledgeMessage(club, member, params.id);
      return reply.code(204).send();
    },
  );

  adminCampaignRoutes(api, club);
}
