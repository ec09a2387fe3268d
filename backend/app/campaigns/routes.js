import { forAnyone, forMember } from '#backend/http/access';
import { noAnswer } from '#backend/http/answers';
import { idParams, pageAnswer } from '#backend/http/paging';
import { adminCampaignRoutes } from './admin-routes.js';
import { acknowledgeMessage, readInbox } from './inbox.js';
import { listPublicCampaigns, listRunningCampaigns } from './repository.js';
import { campaignAnswer, campaignDetailAnswer, campaignPage, messageAnswer } from './schemas.js';
import { showCampaign, showCampaigns } from './show-campaigns.js';

const asList = { querystring: campaignPage, response: { 200: pageAnswer(campaignAnswer) } };

export function campaignRoutes(api, club) {
  api.get(
    '/campaigns',
    forMember({ summary: 'Running campaigns, latest first', ...asList }),
    ({ query }) => showCampaigns(club, listRunningCampaigns, query),
  );

  api.get(
    '/public/campaigns',
    forAnyone({ summary: 'Running campaigns that are past their early access', ...asList }),
    ({ query }) => showCampaigns(club, listPublicCampaigns, query),
  );

  api.get(
    '/campaigns/:id',
    forMember({
      summary: 'A running campaign, with its units and products',
      params: idParams,
      response: { 200: campaignDetailAnswer },
    }),
    ({ params, member }) => showCampaign(club, params.id, member.homeUnitId),
  );

  api.get(
    '/me/messages',
    forMember({
      summary: 'Campaign messages that have not been acknowledged, oldest first',
      response: { 200: pageAnswer(messageAnswer) },
    }),
    async ({ member }) => ({ items: await readInbox(club, member), nextCursor: null }),
  );

  api.delete(
    '/me/messages/:id',
    forMember({ summary: 'Acknowledge a message', params: idParams, response: { 204: noAnswer } }),
    async ({ member, params }, reply) => {
      await acknowledgeMessage(club, member, params.id);
      return reply.code(204).send();
    },
  );

  adminCampaignRoutes(api, club);
}
