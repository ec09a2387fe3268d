import { email } from '@pharmacy-club/shared/schemas/account';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useNavigate } from 'react-router';
import { z } from 'zod';
import { ConfirmButton } from '../../components/Dialog.jsx';
import { FormButton } from '../../components/FormButton.jsx';
import { Panel } from '../../components/Page.jsx';
import { SecretDialog } from '../../components/SecretDialog.jsx';
import { text } from '../../fields/plain-types.jsx';
import { useApiMutation } from '../../hooks/useApiMutation.js';
import { useClub } from '../../hooks/useClub.js';
import { useRecordSave } from '../../hooks/useRecordSave.js';
import { callApi, saveFile } from '../../services/api.js';
import { formatCount, formatInstant, formatMoney } from '../../services/formats.js';
import { displayToast } from '../../services/toast.js';
import { MissedReceipt } from './MissedReceipt.jsx';

function ResetCode({ member, path }) {
  const club = useClub();
  const issue = useApiMutation(() => callApi('POST', `${path}/reset-codes`));
  if (!member.email) return 'Add an e-mail address first: the member signs in with it.';
  if (issue.data) {
    return (
      <SecretDialog title="Password reset code" secret={issue.data.code} onClose={issue.reset}>
        The member enters it under “{member.claimed ? 'Forgot password' : 'I already have a card'}”
        in the app. It works once, until {formatInstant(issue.data.expiresAt, club)}.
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

function EndSignIns({ path }) {
  const end = useApiMutation(() => callApi('DELETE', `${path}/sign-ins`), 'Signed out everywhere');
  return (
    <ConfirmButton label="End every sign-in" title="End every sign-in?" size="sm" mutation={end}>
      The member signs in again with their password. Voucher codes and the card on a lost phone
      still work, so cancel the vouchers and replace the card too.
    </ConfirmButton>
  );
}

function ReplaceCard({ member, path }) {
  // The number that the dialog opened with, so that a retry after a lost reply replaces no other.
  const [memberNumber, setMemberNumber] = useState(null);
  const replace = useApiMutation(
    () => callApi('POST', `${path}/card-replacements`, { memberNumber }),
    'Card number replaced',
  );
  return (
    <ConfirmButton
      label="Replace card number"
      title="Replace the card number?"
      size="sm"
      mutation={replace}
      onOpen={() => setMemberNumber(member.memberNumber)}
    >
      {memberNumber} stops working for good. The app shows the new number, and the balances stay.
    </ConfirmButton>
  );
}

const EMAIL_FIELDS = [{ name: 'email', label: 'E-mail', type: text }];
const emailChange = z.object({ email });

function ChangeEmail({ member, path }) {
  const save = useRecordSave(path, 'E-mail saved');
  const label = member.email ? 'Correct e-mail' : 'Add e-mail';
  return (
    <FormButton
      label={label}
      title={label}
      fields={EMAIL_FIELDS}
      schema={emailChange}
      record={member}
      onSubmit={(values, changes, expected) => save(values, values, expected)}
    >
      Whoever reads this address can take over the account. Check the person's identity first. The
      member is signed out everywhere.
    </FormButton>
  );
}

function ReleaseTaxId({ member, path }) {
  const release = useApiMutation(() => callApi('DELETE', `${path}/tax-id`), 'Tax ID released');
  return (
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
  );
}

function ExportData({ path }) {
  const download = useApiMutation(async () => {
    const json = JSON.stringify(await callApi('POST', `${path}/exports`), null, 2);
    saveFile(new Blob([json], { type: 'application/json' }), 'member-data.json');
  }, 'Data exported');
  return (
    <ConfirmButton
      label="Export data"
      title="Export this member's data?"
      size="sm"
      mutation={download}
    >
      Give the file to the member only. It leaves out voucher codes and the names of prescription
      items, which the member's own export in Profile has.
    </ConfirmButton>
  );
}

function DeleteAccount({ member, path }) {
  const club = useClub();
  const navigate = useNavigate();
  // This page is left, not read again: its member is gone.
  const remove = useMutation({
    mutationFn: () => callApi('DELETE', path),
    async onSuccess() {
      await navigate('/members', { replace: true });
      displayToast('Account deleted');
    },
  });
  return (
    <ConfirmButton
      label="Delete account"
      title={`Delete ${member.name}'s account?`}
      size="sm"
      danger
      mutation={remove}
    >
      They lose {formatCount(member.pointsBalance)} points,{' '}
      {formatMoney(member.cashbackBalance, club)} of cashback and every voucher, and their personal
      data is erased. This cannot be undone.
    </ConfirmButton>
  );
}

function Request({ said, children }) {
  return (
    <div className="mb-3">
      <h3 className="h6 fw-normal text-body-secondary">“{said}”</h3>
      <div className="d-flex flex-wrap gap-2">{children}</div>
    </div>
  );
}

export function HelpActions(props) {
  return (
    <Panel title="Help this member">
      <Request said="I forgot my card">
        <MissedReceipt {...props} />
      </Request>
      <Request said="I cannot sign in">
        <ResetCode {...props} />
      </Request>
      <Request said="I lost my phone">
        <EndSignIns {...props} />
        <ReplaceCard {...props} />
      </Request>
      <Request said="My details are wrong">
        <ChangeEmail {...props} />
        {props.member.taxId && <ReleaseTaxId {...props} />}
      </Request>
      <Request said="Send me my data, or delete it">
        <ExportData {...props} />
        <DeleteAccount {...props} />
      </Request>
    </Panel>
  );
}
