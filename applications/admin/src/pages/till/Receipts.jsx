import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Button, Form } from 'react-bootstrap';
import { ConfirmButton } from '../../components/Dialog.jsx';
import { FieldTable } from '../../components/FieldTable.jsx';
import { Notice } from '../../components/Notice.jsx';
import { Heading } from '../../components/Page.jsx';
import { QueryView } from '../../components/QueryView.jsx';
import { instant, money } from '../../fields/plain-types.jsx';
import { useApiMutation } from '../../hooks/useApiMutation.js';
import { useClub } from '../../hooks/useClub.js';
import { formatEarnings, formatMoney, pluralize } from '../../services/formats.js';
import { ReturnButton } from './ReturnButton.jsx';
import { getAsTill, postAsTill, useTillStore } from './till-store.js';

function VoidButton({ receipt: { receiptId }, onVoided }) {
  const voidSale = useApiMutation(async () =>
    onVoided({ receiptId, ...(await postAsTill('voids', { receiptId })) }),
  );
  return (
    <ConfirmButton label="Void" title="Void this sale?" size="sm" danger mutation={voidSale}>
      For a sale that was never paid, as when a bank card is declined. What it earned is taken back,
      and its vouchers work again.
    </ConfirmButton>
  );
}

function describeReturn({ refund, cashbackShortfall, withheld }, club) {
  const shortfall =
    Number(cashbackShortfall) > 0
      ? `, ${formatMoney(withheld, club)} withheld for ${formatMoney(cashbackShortfall, club)} of cashback already spent`
      : '';
  return `${formatMoney(refund, club)} handed back${shortfall}`;
}

function Undoing({ receipt, onVoided }) {
  const club = useClub();
  const returns = useTillStore((state) => state.returns[receipt.receiptId]) ?? [];
  const left = receipt.items.map(({ qty }) => qty);
  for (const { line, qty } of returns.flatMap(({ lines }) => lines)) left[line - 1] -= qty;
  return (
    <>
      {returns.map((record, index) => (
        <div key={index} className="small mb-1">
          {describeReturn(record, club)}
        </div>
      ))}
      <div className="d-flex gap-2">
        {left.some((qty) => qty > 0) && <ReturnButton receipt={receipt} left={left} />}
        {returns.length === 0 && <VoidButton receipt={receipt} onVoided={onVoided} />}
      </div>
    </>
  );
}

export function Receipts() {
  const club = useClub();
  const { till } = useTillStore();
  const [date, setDate] = useState('');
  const [voided, setVoided] = useState(null);
  const day = useInfiniteQuery({
    queryKey: ['till-day', till.key, date],
    queryFn: ({ pageParam }) => getAsTill('purchases', { date, cursor: pageParam }),
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
  });
  const fields = [
    { name: 'receiptId', label: 'Receipt' },
    { name: 'date', label: 'When', type: instant },
    { name: 'total', label: 'Paid', type: money },
    { label: 'Earned', show: formatEarnings },
    { label: 'Undo', show: (receipt) => <Undoing receipt={receipt} onVoided={setVoided} /> },
  ];

  return (
    <>
      <div className="d-flex align-items-baseline justify-content-between column-gap-3 mb-2 flex-wrap">
        <Heading>{date ? "That day's receipts" : "Today's receipts"}</Heading>
        <Form.Group controlId="till-day" className="d-flex align-items-baseline gap-2">
          <Form.Label className="text-nowrap">Another day</Form.Label>
          <Form.Control type="date" value={date} onChange={({ target }) => setDate(target.value)} />
        </Form.Group>
      </div>
      {voided && (
        <Notice tone="green">
          {voided.receiptId} is voided.{' '}
          {voided.activeCodes.length > 0 && `These work again: ${voided.activeCodes.join(', ')}.`}
        </Notice>
      )}
      <QueryView query={day}>
        {({ pages }) => (
          <>
            <p>
              {pluralize(pages[0].totals.sales, 'sale')}, {formatMoney(pages[0].totals.total, club)}{' '}
              before returns
            </p>
            <FieldTable
              label="Receipts"
              fields={fields}
              records={pages.flatMap(({ items }) => items)}
              empty="This unit has sold nothing to members on this day."
            />
            {day.hasNextPage && (
              <Button variant="outline-primary" onClick={() => day.fetchNextPage()}>
                Show earlier sales
              </Button>
            )}
          </>
        )}
      </QueryView>
    </>
  );
}
