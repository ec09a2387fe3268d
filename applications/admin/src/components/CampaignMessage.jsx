import { useQuery } from '@tanstack/react-query';
import { useChange } from '../hooks/useChange.js';
import { useClub } from '../hooks/useClub.js';
import { call, PATIENT, reading } from '../services/api.js';
import { countOf, formatInstant } from '../services/formats.js';
import { Loaded } from './Loaded.jsx';
import { Panel } from './Page.jsx';
import { AskingButton } from './Question.jsx';

function Sending({ campaign, audience: { recipients, sentAt } }) {
  const club = useClub();
  const send = useChange(
    () => call('POST', `/admin/campaigns/${campaign.id}/send`, undefined, PATIENT),
    'Message sent',
  );
  if (sentAt) return `Sent to ${countOf(recipients, 'member')} on ${formatInstant(sentAt, club)}.`;
  if (!['running', 'scheduled'].includes(campaign.stage)) {
    return 'Not sent. Only a campaign that is running, or is still to come, can be sent.';
  }
  // A campaign has one sending, which must not be spent on nobody.
  if (recipients === 0) return 'No member has opted in to campaign messages yet.';
  return (
    <>
      <p>
        <strong>{countOf(recipients, 'opted-in member')}</strong> will get it when they next open
        the app{campaign.stage === 'scheduled' && ', once the campaign has started'}. It can be sent
        once.
      </p>
      <AskingButton
        label="Send message"
        title={`Send to ${countOf(recipients, 'member')}?`}
        change={send}
      >
        <strong className="d-block">{campaign.title}</strong>
        {campaign.body}
      </AskingButton>
    </>
  );
}

export function CampaignMessage({ record }) {
  const query = useQuery(reading(`/admin/campaigns/${record.id}/audience`));
  return (
    <Panel title="Message to members">
      <Loaded query={query}>
        {(audience) => <Sending campaign={record} audience={audience} />}
      </Loaded>
    </Panel>
  );
}
