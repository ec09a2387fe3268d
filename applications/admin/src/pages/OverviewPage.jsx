import { toCents, toDecimal } from '@pharmacy-club/shared/money';
import { useQuery } from '@tanstack/react-query';
import { Link } from 'react-router';
import { FigureCards } from '../components/FigureCards.jsx';
import { QueryView } from '../components/QueryView.jsx';
import { Notice } from '../components/Notice.jsx';
import { Heading, Page } from '../components/Page.jsx';
import { RecordList } from '../components/RecordList.jsx';
import { choice, instant, money, wholeNumber } from '../fields/plain-types.jsx';
import { useClub } from '../hooks/useClub.js';
import { callApi, getQueryOptions } from '../services/api.js';
import { formatCount, formatMoney } from '../services/formats.js';

const WRITE_OFF_FIELDS = [
  { name: 'createdAt', label: 'When', type: instant },
  {
    name: 'cause',
    label: 'Cause',
    type: choice({
      account_deleted: 'An account was deleted below zero',
      return_after_deletion: 'Goods came back after the account was deleted',
    }),
  },
  { name: 'receiptId', label: 'Receipt' },
  { name: 'points', label: 'Points', type: wholeNumber },
  { name: 'cashback', label: 'Cashback', type: money },
];

async function readFigures() {
  const parts = ['/admin/overview', '/admin/liabilities'].map((path) => callApi('GET', path));
  return Object.assign({}, ...(await Promise.all(parts)));
}

function FirstSteps() {
  const units = useQuery(getQueryOptions('/admin/units', { limit: 1 })).data;
  return (
    units?.items.length === 0 && (
      <Notice tone="amber">
        The club has no unit yet, so members have none to choose.{' '}
        <Link to="/units/new">Add a unit</Link> or <Link to="/import">import a file</Link>, then
        give each till <Link to="/till-keys">a key</Link>.
      </Notice>
    )
  );
}

function ClubFigures({ figures }) {
  const club = useClub();
  const amount = (value) => formatMoney(value, club);
  const owed = [
    {
      label: 'Members',
      value: formatCount(figures.members),
      note: `${formatCount(figures.optedIn)} opted in to campaign messages`,
    },
    {
      label: 'Points owed',
      value: formatCount(figures.points + figures.pointsHeld),
      note: `${formatCount(figures.pointsHeld)} of them in active vouchers`,
    },
    {
      label: 'Cashback owed',
      value: amount(toDecimal(toCents(figures.cashback) + toCents(figures.cashbackHeld))),
      note: `${amount(figures.cashbackHeld)} of it in active vouchers`,
    },
  ];
  const debts = [
    {
      label: 'Members below zero owe',
      value: amount(figures.cashbackDebt),
      note: `and ${formatCount(figures.pointsDebt)} points, which later earnings repay`,
    },
    {
      label: 'Written off',
      value: amount(figures.cashbackWrittenOff),
      note: `and ${formatCount(figures.pointsWrittenOff)} points, of deleted accounts`,
    },
  ];
  return (
    <>
      <FigureCards figures={owed} />
      <Heading>Debts from returns</Heading>
      <FigureCards figures={debts} quiet />
    </>
  );
}

export function OverviewPage() {
  // The sums read every member, so they are not repeated on each return to the window.
  const query = useQuery({
    queryKey: ['figures'],
    queryFn: readFigures,
    refetchOnWindowFocus: false,
  });
  return (
    <Page title="Overview" about="The club as it stands now.">
      <FirstSteps />
      <QueryView query={query}>{(figures) => <ClubFigures figures={figures} />}</QueryView>
      <Heading>Debts written off</Heading>
      <RecordList
        label="Debts written off"
        path="/admin/write-offs"
        fields={WRITE_OFF_FIELDS}
        empty="No debt has been written off."
      />
    </Page>
  );
}
