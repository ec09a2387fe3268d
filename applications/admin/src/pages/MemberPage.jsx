import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { Col, Row } from 'react-bootstrap';
import { useParams } from 'react-router';
import { FieldForm } from '../components/FieldForm.jsx';
import { FigureCards } from '../components/FigureCards.jsx';
import { QueryView } from '../components/QueryView.jsx';
import { MemberDetails } from '../components/MemberDetails.jsx';
import { Heading, Page, Panel } from '../components/Page.jsx';
import { RecordList } from '../components/RecordList.jsx';
import { choice, instant, text } from '../fields/plain-types.jsx';
import { useApiMutation } from '../hooks/useApiMutation.js';
import { useClub } from '../hooks/useClub.js';
import { callApi, getQueryOptions } from '../services/api.js';
import { formatCount, formatMoney } from '../services/formats.js';

const SIGNED = { signDisplay: 'exceptZero' };

const wallet = choice({ points: 'Points', cashback: 'Cashback' });

// A comma in "1,000" must not make it one point, so only cents may follow one.
const signedAmount = {
  ...text,
  toApi: (typed) =>
    typed
      .trim()
      .replace(/^\+/, '')
      .replace(/,(?=\d{1,2}$)/, '.'),
};

const ADJUSTMENT_FIELDS = [
  { name: 'wallet', label: 'Balance', type: wallet, width: 6 },
  {
    name: 'amount',
    label: 'Amount',
    hint: 'With a minus to take away.',
    type: signedAmount,
    width: 6,
  },
  { name: 'reason', label: 'Reason', hint: 'The member reads this in their history.', type: text },
];

const LEDGER_FIELDS = [
  { name: 'createdAt', label: 'When', type: instant },
  { name: 'description', label: 'What' },
  { name: 'note', label: 'Note' },
  { name: 'wallet', label: 'Balance', type: wallet },
  {
    label: 'Amount',
    type: { numeric: true },
    show: (entry, club) =>
      entry.wallet === 'points'
        ? Number(entry.amount).toLocaleString(undefined, SIGNED)
        : formatMoney(entry.amount, club, SIGNED),
  },
];

function Adjustment({ path }) {
  // Kept until the server has responded, so that trying again after a lost reply adjusts once.
  const retryKey = useRef(null);
  async function send(values) {
    retryKey.current ??= crypto.getRandomValues(new Uint32Array(4)).join('-');
    const headers = { 'idempotency-key': retryKey.current };
    try {
      await callApi('POST', `${path}/adjustments`, values, { headers });
      retryKey.current = null;
    } catch (error) {
      if (error.code === 'idempotency_key_reused') retryKey.current = null;
      throw error;
    }
  }
  const adjust = useApiMutation(send, 'Balance adjusted');
  async function save(values) {
    await adjust.mutateAsync(values);
  }
  return (
    <Panel title="Adjust a balance" className="h-100">
      <FieldForm fields={ADJUSTMENT_FIELDS} action="Adjust" guarded onSubmit={save} />
    </Panel>
  );
}

export function MemberPage() {
  const club = useClub();
  const path = `/admin/members/${encodeURIComponent(useParams().id)}`;
  const query = useQuery(getQueryOptions(path));
  return (
    <QueryView key={path} query={query}>
      {(member) => (
        <Page title={member.name} parent={{ path: 'members', title: 'Members' }}>
          <FigureCards
            figures={[
              { label: 'Points', value: formatCount(member.pointsBalance) },
              { label: 'Cashback', value: formatMoney(member.cashbackBalance, club) },
              {
                label: 'Cashback earned so far',
                value: formatMoney(member.cashbackEarnedTotal, club),
              },
            ]}
          />
          <Row className="g-3 mb-4">
            <Col xl={6}>
              <MemberDetails member={member} path={path} />
            </Col>
            <Col xl={6}>
              <Adjustment path={path} />
            </Col>
          </Row>
          <Heading>Ledger</Heading>
          <RecordList
            label="Ledger"
            path={`${path}/ledger`}
            fields={LEDGER_FIELDS}
            empty="Nothing has been earned or spent yet."
          />
        </Page>
      )}
    </QueryView>
  );
}
