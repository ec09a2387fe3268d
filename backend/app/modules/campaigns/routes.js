import { forAnyone, forMember } from '#platform/http/access';
import { idParams, pageResponse } from '#platform/http/paging';
import { adminCampaignRoutes } from './admin-routes.js';
import { getCampaign, getPublicCampaigns, getRunningCampaigns } from './get-campaigns.js';
import { campaignDetailResponse, campaignPage, campaignResponse } from './schemas.js';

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

  adminCampaignRoutes(api, club);
}
