import { useApiMutation } from '../hooks/useApiMutation.js';
import { useClub } from '../hooks/useClub.js';
import { callApi } from '../services/api.js';
import { formatCalendarDate, formatInstant } from '../services/formats.js';
import { DescriptionList } from './DescriptionList.jsx';
import { Panel } from './Page.jsx';
import { ConfirmButton } from './Dialog.jsx';
import { SecretDialog } from './SecretDialog.jsx';

function ResetCode({ path }) {
  const club = useClub();
  const issue = useApiMutation(() => callApi('POST', `${path}/reset-codes`));
  if (issue.data) {
    return (
      <SecretDialog title="Password reset code" secret={issue.data.code} onClose={issue.reset}>
        The member enters it under “Forgot password” in the app. It works once, until{' '}
        {formatInstant(issue.data.expiresAt, club)}.
      </SecretDialog>
    );
  }
  return (
    <ConfirmButton
      label="Issue reset code"
      title="Issue a password reset code?"
      size="sm"
      mutation={issue}
    >
      Whoever has the code can take over this account. Check the person's identity first.
    </ConfirmButton>
  );
}

export function MemberDetails({ member, path }) {
  const club = useClub();
  const release = useApiMutation(() => callApi('DELETE', `${path}/tax-id`), 'Tax ID released');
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
      <DescriptionList entries={details} />
      <div className="d-flex flex-wrap gap-2">
        <ResetCode path={path} />
        {member.taxId && (
          <ConfirmButton
            label="Release tax ID"
            title="Release this tax ID?"
            size="sm"
            danger
            mutation={release}
          >
            Do this when {member.taxId} belongs to someone else, who can then register with it. This
            member keeps their card and balances.
          </ConfirmButton>
        )}
      </div>
    </Panel>
  );
}
