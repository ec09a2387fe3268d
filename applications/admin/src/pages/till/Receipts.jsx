import { FieldTable } from '../../components/FieldTable.jsx';
import { Heading } from '../../components/Page.jsx';
import { ConfirmButton } from '../../components/Dialog.jsx';
import { money, wholeNumber } from '../../fields/plain-types.jsx';
import { useApiMutation } from '../../hooks/useApiMutation.js';
import { formatMoney } from '../../services/formats.js';

function Return({ till, receipt, onReturned }) {
  const { receiptId } = receipt;
  const returnSale = useApiMutation(async () => {
    const { refund } = await till.post('returns', { receiptId, returnId: `${receiptId}-BACK` });
    onReturned({ ...receipt, refund });
  }, 'Returned');
  return (
    <ConfirmButton
      label="Return"
      title="Return everything on this receipt?"
      size="sm"
      mutation={returnSale}
    >
      What it earned is taken back, and what its vouchers cost is given back.
    </ConfirmButton>
  );
}

export function Receipts({ till, onReturned }) {
  const fields = [
    { name: 'receiptId', label: 'Receipt' },
    { name: 'total', label: 'Paid', type: money },
    { name: 'pointsEarned', label: 'Points earned', type: wholeNumber },
    { name: 'cashbackEarned', label: 'Cashback earned', type: money },
    {
      label: 'Return',
      show: (receipt, club) =>
        receipt.refund ? (
          `${formatMoney(receipt.refund, club)} handed back`
        ) : (
          <Return till={till} receipt={receipt} onReturned={onReturned} />
        ),
    },
  ];
  return (
    <>
      <Heading>Receipts</Heading>
      <FieldTable
        label="Receipts"
        fields={fields}
        records={till.receipts}
        empty="Nothing has been sold at this till yet."
      />
    </>
  );
}
