import { useDebouncedValue } from '@pharmacy-club/shared/use-debounced-value';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { Button, Form } from 'react-bootstrap';
import { DescriptionList } from '../../components/DescriptionList.jsx';
import { ErrorNotice } from '../../components/Notice.jsx';
import { Panel } from '../../components/Page.jsx';
import { useClub } from '../../hooks/useClub.js';
import { formatEarnings, formatMoney } from '../../services/formats.js';
import { displayToast } from '../../services/toast.js';
import { Buyer, NO_BUYER, toMember } from './Buyer.jsx';
import { newNumber, postAsTill } from './till-store.js';

const toBasket = (items, buyer, codes) => ({
  items: items.map((item) => ({ ...item, discount: item.discount.trim().replace(',', '.') || 0 })),
  member: toMember(buyer),
  voucherCodes: codes.split(',').filter((code) => code.trim()),
});

function Quote({ quote }) {
  const club = useClub();
  const amount = (value) => formatMoney(value, club);
  const lines = {
    Subtotal: amount(quote.subtotal),
    'Voucher discount': amount(quote.discount),
    ...(Number(quote.discountLost) > 0 && { 'Discount lost': amount(quote.discountLost) }),
    'Cashback used': amount(quote.cashbackUsed),
    'To pay': <strong>{amount(quote.total)}</strong>,
    [`${quote.firstName} earns`]: formatEarnings(quote, club),
  };
  return <DescriptionList entries={lines} />;
}

export function Payment({ items, onPaid }) {
  const queryClient = useQueryClient();
  const [buyer, setBuyer] = useState(NO_BUYER);
  const [codes, setCodes] = useState('');
  const [receiptId] = useState(() => newNumber('DEMO'));
  const typed = useMemo(() => toBasket(items, buyer, codes), [items, buyer, codes]);
  const basket = useDebouncedValue(typed);
  const quote = useQuery({
    queryKey: ['quote', receiptId, basket],
    queryFn: () => postAsTill('quotes', basket),
    enabled: basket.items.length > 0 && Boolean(basket.member || basket.voucherCodes.length),
  });
  const pay = useMutation({
    mutationFn: () => postAsTill('purchases', { ...basket, receiptId }),
    onSuccess() {
      displayToast('Paid');
      onPaid();
    },
    // Not this basket's quote, which its own vouchers would now fail.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ['till-day'] }),
  });

  return (
    <Panel title="Payment">
      <Buyer buyer={buyer} member={basket.member} onChange={setBuyer} />
      <Form.Group controlId="till-codes" className="mb-3">
        <Form.Label>Voucher codes</Form.Label>
        <Form.Control
          autoComplete="off"
          value={codes}
          onChange={({ target }) => setCodes(target.value)}
        />
        <Form.Text>With commas between them. A voucher needs no card.</Form.Text>
      </Form.Group>
      <ErrorNotice error={pay.error ?? quote.error} />
      {quote.data && <Quote quote={quote.data} />}
      <Button
        className="w-100"
        disabled={!quote.data || basket !== typed || pay.isPending}
        onClick={() => pay.mutate()}
      >
        Pay
      </Button>
    </Panel>
  );
}
