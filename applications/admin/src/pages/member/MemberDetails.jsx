import { DescriptionList } from '../../components/DescriptionList.jsx';
import { Panel } from '../../components/Page.jsx';
import { useClub } from '../../hooks/useClub.js';
import { formatCalendarDate, formatInstant } from '../../services/formats.js';

export function MemberDetails({ member }) {
  const club = useClub();
  const details = {
    'Member number': member.memberNumber,
    'E-mail': member.email ?? 'None',
    [club.taxIdLabel]: member.taxId ?? 'None',
    Born: member.birthDate ? formatCalendarDate(member.birthDate) : 'Not known',
    'Home unit': member.homeUnit?.name ?? 'None chosen',
    Messages: member.campaignPushOptIn ? 'Opted in' : 'Off',
    Joined: formatInstant(member.createdAt, club),
    Account: member.claimed ? 'In use' : 'Imported, not yet claimed',
  };
  return (
    <Panel title="Details">
      <DescriptionList entries={details} />
    </Panel>
  );
}
