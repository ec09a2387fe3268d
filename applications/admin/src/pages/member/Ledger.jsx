import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Button } from 'react-bootstrap';
import { DescriptionList } from '../../components/DescriptionList.jsx';
import { Dialog } from '../../components/Dialog.jsx';
import { FieldTable } from '../../components/FieldTable.jsx';
import { Heading } from '../../components/Page.jsx';
import { QueryView } from '../../components/QueryView.jsx';
import { RecordList } from '../../components/RecordList.jsx';
import { instant, money, wholeNumber } from '../../fields/plain-types.jsx';
import { useClub } from '../../hooks/useClub.js';
import { getQueryOptions } from '../../services/api.js';
import { formatCount, formatInstant, formatMoney } from '../../services/formats.js';

const ITEM_FIELDS = [
  { name: 'name', label: 'Item' },
  { name: 'qty', label: 'Quantity', type: wholeNumber },
  { name: 'unitPrice', label: 'Each', type: money },
];

function Receipt({ purchase }) {
  const club = useClub();
  const figures = {
    Unit: purchase.unitName,
    When: formatInstant(purchase.date, club),
    Subtotal: formatMoney(purchase.subtotal, club),
    'Voucher discount': formatMoney(purchase.discount, club),
    'Cashback used': formatMoney(purchase.cashbackUsed, club),
    Paid: formatMoney(purchase.total, club),
    'Points earned': formatCount(purchase.pointsEarned),
    'Cashback earned': formatMoney(purchase.cashbackEarned, club),
    Returned: { none: 'Nothing', part: 'In part', whole: 'All of it' }[purchase.returned],
  };
  return (
    <>
      <FieldTable label="Items" fields={ITEM_FIELDS} records={purchase.items} />
      <DescriptionList entries={figures} />
    </>
  );
}

function ReceiptButton({ entry: { receiptId, purchaseId, voided }, path }) {
  const [open, setOpen] = useState(false);
  const query = useQuery({ ...getQueryOptions(`${path}/purchases/${purchaseId}`), enabled: open });
  const close = () => setOpen(false);
  if (voided) return `${receiptId} (voided)`;
  return (
    <>
      <Button variant="link" className="p-0" onClick={() => setOpen(true)}>
        {receiptId}
      </Button>
      {open && (
        <Dialog
          title={`Receipt ${receiptId}`}
          onClose={close}
          footer={<Button onClick={close}>Close</Button>}
        >
          <QueryView query={query}>{(purchase) => <Receipt purchase={purchase} />}</QueryView>
        </Dialog>
      )}
    </>
  );
}

const amountColumn = (name, label, options) => ({
  label,
  type: { numeric: true },
  show: (entry, club) =>
    entry.wallet === 'points'
      ? `${Number(entry[name]).toLocaleString(undefined, options)} points`
      : formatMoney(entry[name], club, options),
});

export function Ledger({ path }) {
  const fields = [
    { name: 'createdAt', label: 'When', type: instant },
    { name: 'description', label: 'What' },
    {
      label: 'Receipt',
      show: (entry) => entry.receiptId && <ReceiptButton entry={entry} path={path} />,
    },
    amountColumn('amount', 'Amount', { signDisplay: 'exceptZero' }),
    amountColumn('balance', 'Balance'),
  ];
  return (
    <>
      <Heading>Ledger</Heading>
      <RecordList
        label="Ledger"
        path={`${path}/ledger`}
        fields={fields}
        empty="Nothing has been earned or spent yet."
      />
    </>
  );
}
