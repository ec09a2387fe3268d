import { useChange } from '../hooks/useChange.js';
import { useClub } from '../hooks/useClub.js';
import { call } from '../services/api.js';
import { formatCalendarDate, formatInstant } from '../services/formats.js';
import { Facts } from './Facts.jsx';
import { Panel } from './Page.jsx';
import { AskingButton } from './Question.jsx';
import { ShownOnce } from './ShownOnce.jsx';

function ResetCode({ path }) {
  const club = useClub();
  const issue = useChange(() => call('POST', `${path}/reset-codes`));
  if (issue.data) {
    return (
      <ShownOnce title="Password reset code" secret={issue.data.code} onClose={issue.reset}>
        The member enters it under “Forgot password” in the app. It works once, until{' '}
        {formatInstant(issue.data.expiresAt, club)}.
      </ShownOnce>
    );
  }
  return (
    <AskingButton
      label="Issue reset code"
      title="Issue a password reset code?"
      size="sm"
      change={issue}
    >
      Whoever has the code can take over this account. Check the person's identity first.
    </AskingButton>
  );
}

export function MemberDetails({ member, path }) {
  const club = useClub();
  const release = useChange(() => call('DELETE', `${path}/tax-id`), 'Tax ID released');
  const details = {
    'Member number': member.memberNumber,
    'E-mail': member.email,
    'Tax ID': member.taxId ?? 'Released',
    Born: formatCalendarDate(member.birthDate),
    'Home unit': member.homeUnit?.name ?? 'None chosen',
    Messages: member.campaignPushOptIn ? 'Opted in' : 'Off',
    Joined: formatInstant(member.createdAt, club),
  };
  return (
    <Panel title="Details" className="h-100">
      <Facts facts={details} />
      <div className="d-flex flex-wrap gap-2">
        <ResetCode path={path} />
        {member.taxId && (
          <AskingButton
            label="Release tax ID"
            title="Release this tax ID?"
            size="sm"
            danger
            change={release}
          >
            Do this when {member.taxId} belongs to someone else, who can then register with it. This
            member keeps their card and balances.
          </AskingButton>
        )}
      </div>
    </Panel>
  );
}
