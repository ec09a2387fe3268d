import { FieldForm } from '../../components/FieldForm.jsx';
import { Panel } from '../../components/Page.jsx';
import { choice, text, withoutCurrency } from '../../fields/plain-types.jsx';
import { useClub } from '../../hooks/useClub.js';
import { useRecordCreate } from '../../hooks/useRecordCreate.js';

// A comma in "1,000" must not make it one point, so only cents may follow one.
const signedAmount = {
  ...text,
  toApi: (typed) =>
    typed
      .trim()
      .replace(/^\+/, '')
      .replace(/,(?=\d{1,2}$)/, '.'),
};

const FIELDS = [
  {
    name: 'wallet',
    label: 'Balance',
    type: choice({ points: 'Points', cashback: 'Cashback' }),
    width: 6,
  },
  {
    name: 'amount',
    label: 'Amount',
    hint: 'With a minus to take away.',
    type: signedAmount,
    width: 6,
  },
  { name: 'reason', label: 'Reason', hint: 'The member reads this in their history.', type: text },
];

export function Adjustment({ path }) {
  const club = useClub();
  const adjust = useRecordCreate(`${path}/adjustments`, 'Balance adjusted');
  async function save(values) {
    // "$5" must not pass for five points.
    const { wallet, amount } = values;
    await adjust({
      ...values,
      amount: wallet === 'cashback' ? withoutCurrency(amount, club) : amount,
    });
  }
  return (
    <Panel title="Adjust a balance">
      <FieldForm fields={FIELDS} action="Adjust" guarded onSubmit={save} />
    </Panel>
  );
}
