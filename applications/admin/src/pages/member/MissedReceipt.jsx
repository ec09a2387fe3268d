import { MOST_DAYS_BACK } from '@pharmacy-club/shared/late-sales';
import { FormButton } from '../../components/FormButton.jsx';
import { instant, text } from '../../fields/plain-types.jsx';
import { receiptLines } from '../../fields/receipt-lines.jsx';
import { oneOf, UNITS } from '../../fields/record-picker.jsx';
import { useApiMutation } from '../../hooks/useApiMutation.js';
import { useClub } from '../../hooks/useClub.js';
import { callApi } from '../../services/api.js';
import { formatEarnings } from '../../services/formats.js';
import { displayToast } from '../../services/toast.js';

const FIELDS = [
  { name: 'unitId', label: 'Unit', type: oneOf(UNITS) },
  {
    name: 'receiptId',
    label: 'Receipt number',
    hint: 'Exactly as printed, so that it cannot earn a second time.',
    type: text,
  },
  { name: 'date', label: 'Date and time', type: instant },
  {
    name: 'items',
    label: 'Lines',
    hint: 'For a product in the catalogue, the catalogue says whether it needs a prescription.',
    type: receiptLines,
  },
];

export function MissedReceipt({ path }) {
  const club = useClub();
  const add = useApiMutation((receipt) => callApi('POST', `${path}/missed-receipts`, receipt));
  async function submit(receipt) {
    displayToast(`Receipt added: ${formatEarnings(await add.mutateAsync(receipt), club)}`);
  }
  return (
    <FormButton
      label="Add a missed receipt"
      title="Add a missed receipt"
      action="Add receipt"
      fields={FIELDS}
      onSubmit={submit}
    >
      A receipt of the last {MOST_DAYS_BACK} days earns what it would have earned with the card.
    </FormButton>
  );
}
