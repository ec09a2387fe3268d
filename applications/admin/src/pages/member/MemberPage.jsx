import { useQuery } from '@tanstack/react-query';
import { Col, Row } from 'react-bootstrap';
import { useParams } from 'react-router';
import { FigureCards } from '../../components/FigureCards.jsx';
import { Page } from '../../components/Page.jsx';
import { QueryView } from '../../components/QueryView.jsx';
import { useClub } from '../../hooks/useClub.js';
import { getQueryOptions } from '../../services/api.js';
import { formatCount, formatMoney } from '../../services/formats.js';
import { ActiveVouchers } from './ActiveVouchers.jsx';
import { Adjustment } from './Adjustment.jsx';
import { HelpActions } from './HelpActions.jsx';
import { Ledger } from './Ledger.jsx';
import { MemberDetails } from './MemberDetails.jsx';

export function MemberPage() {
  const club = useClub();
  const path = `/admin/members/${encodeURIComponent(useParams().id)}`;
  const query = useQuery({ ...getQueryOptions(path), gcTime: 0 });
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
          <Row className="gx-3">
            <Col xl={6}>
              <MemberDetails member={member} />
              <Adjustment path={path} />
            </Col>
            <Col xl={6}>
              <HelpActions member={member} path={path} />
            </Col>
          </Row>
          <ActiveVouchers path={path} />
          <Ledger path={path} />
        </Page>
      )}
    </QueryView>
  );
}
