import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Button, Form } from 'react-bootstrap';
import { DescriptionList } from '../../components/DescriptionList.jsx';
import { ErrorNotice } from '../../components/Notice.jsx';
import { Panel } from '../../components/Page.jsx';
import { useClub } from '../../hooks/useClub.js';
import { useDebouncedValue } from '@pharmacy-club/shared/use-debounced-value';
import { getQueryOptions } from '../../services/api.js';
import { pluralize, formatMoney } from '../../services/formats.js';
import { displayToast } from '../../services/toast.js';

const MEMBER_NUMBER = /^\d{12}$/;

function toBasket({ items, card, codes }) {
  const given = card.replaceAll(' ', '');
  return {
    items,
    member: given ? { [MEMBER_NUMBER.test(given) ? 'memberNumber' : 'taxId']: given } : undefined,
    voucherCodes: codes.split(',').filter((code) => code.trim()),
  };
}

function NewestCards({ onPick }) {
  const members = useQuery(getQueryOptions('/admin/members', { limit: 3 })).data?.items ?? [];
  return members.map(({ id, name, memberNumber }) => (
    <Button
      key={id}
      variant="outline-primary"
      size="sm"
      className="me-2 mt-2"
      onClick={() => onPick(memberNumber)}
    >
      Card of {name}
    </Button>
  ));
}

function Quote({ quote }) {
  const club = useClub();
  const amount = (value) => formatMoney(value, club);
  const lines = {
    Subtotal: amount(quote.subtotal),
    Discount: amount(quote.discount),
    ...(Number(quote.discountLost) > 0 && { 'Discount lost': amount(quote.discountLost) }),
    'Cashback used': amount(quote.cashbackUsed),
    'To pay': <strong>{amount(quote.total)}</strong>,
    [`${quote.firstName} earns`]: `${pluralize(quote.pointsEarned, 'point')}, ${amount(quote.cashbackEarned)}`,
  };
  return <DescriptionList entries={lines} />;
}

export function Payment({ till, items, onPaid }) {
  const [card, setCard] = useState('');
  const [codes, setCodes] = useState('');
  // One id for the sale, so that paying again after a lost response records it once.
  const [receiptId] = useState(() => `DEMO-${Date.now().toString(36).toUpperCase()}`);
  const debounced = { card: useDebouncedValue(card), codes: useDebouncedValue(codes) };
  const basket = toBasket({ items, ...debounced });
  const quote = useQuery({
    queryKey: ['quote', receiptId, basket],
    queryFn: () => till.post('quotes', basket),
    enabled: items.length > 0 && Boolean(basket.member || basket.voucherCodes.length),
  });
  const pay = useMutation({
    mutationFn: () => till.post('purchases', { ...basket, receiptId }),
    onSuccess(purchase) {
      displayToast('Paid');
      onPaid({ ...purchase, receiptId });
    },
  });
  const typing = debounced.card !== card || debounced.codes !== codes;

  return (
    <Panel title="Payment">
      <Form.Group controlId="till-card" className="mb-3">
        <Form.Label>Member number or tax ID</Form.Label>
        <Form.Control
          autoComplete="off"
          value={card}
          onChange={({ target }) => setCard(target.value)}
        />
        <NewestCards onPick={setCard} />
      </Form.Group>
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
        disabled={!quote.data || typing || pay.isPending}
        onClick={() => pay.mutate()}
      >
        Pay
      </Button>
    </Panel>
  );
}
