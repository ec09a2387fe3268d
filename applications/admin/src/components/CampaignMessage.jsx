import { useQuery } from '@tanstack/react-query';
import { useApiMutation } from '../hooks/useApiMutation.js';
import { useClub } from '../hooks/useClub.js';
import { callApi, LONG_TIMEOUT, getQueryOptions } from '../services/api.js';
import { pluralize, formatInstant } from '../services/formats.js';
import { QueryView } from './QueryView.jsx';
import { Panel } from './Page.jsx';
import { ConfirmButton } from './Dialog.jsx';

function Sending({ campaign, audience: { recipients, sentAt } }) {
  const club = useClub();
  const send = useApiMutation(
    () => callApi('POST', `/admin/campaigns/${campaign.id}/send`, undefined, LONG_TIMEOUT),
    'Message sent',
  );
  if (sentAt)
    return `Sent to ${pluralize(recipients, 'member')} on ${formatInstant(sentAt, club)}.`;
  if (!['running', 'scheduled'].includes(campaign.stage)) {
    return 'Not sent. Only a campaign that is running, or is still to come, at an open unit can be sent.';
  }
  // A campaign has one sending, which must not be spent on nobody.
  if (recipients === 0) return 'No member has opted in to campaign messages yet.';
  return (
    <>
      <p>
        <strong>{pluralize(recipients, 'opted-in member')}</strong> will get it when they next open
        the app{campaign.stage === 'scheduled' && ', once the campaign has started'}. It can be sent
        once.
      </p>
      <ConfirmButton
        label="Send message"
        title={`Send to ${pluralize(recipients, 'member')}?`}
        mutation={send}
      >
        <strong className="d-block">{campaign.title}</strong>
        {campaign.body}
      </ConfirmButton>
    </>
  );
}

export function CampaignMessage({ record }) {
  const query = useQuery(getQueryOptions(`/admin/campaigns/${record.id}/audience`));
  return (
    <Panel title="Message to members">
      <QueryView query={query}>
        {(audience) => <Sending campaign={record} audience={audience} />}
      </QueryView>
    </Panel>
  );
}
