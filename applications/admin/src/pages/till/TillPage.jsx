import { useState } from 'react';
import { Button } from 'react-bootstrap';
import { FieldForm } from '../../components/FieldForm.jsx';
import { Page, Panel } from '../../components/Page.jsx';
import { oneOf, UNITS } from '../../fields/record-picker.jsx';
import { useClub } from '../../hooks/useClub.js';
import { NoSuchPage } from '../ErrorPages.jsx';
import { Receipts } from './Receipts.jsx';
import { Sale } from './Sale.jsx';
import { closeTill, openTill, useTillStore } from './till-store.js';

const FIELDS = [
  {
    name: 'unitId',
    label: 'Unit',
    hint: 'Opening creates a till key for it, as a real till would need.',
    type: oneOf(UNITS),
  },
];

export function TillPage() {
  const { till } = useTillStore();
  const [saleNumber, setSaleNumber] = useState(0);
  if (!useClub().demo) return <NoSuchPage />;

  return (
    <Page
      title={till ? `Demo till at ${till.unitName}` : 'Demo till'}
      about={
        <>
          It calls the same API as a real till. Keep{' '}
          <a href="/" target="_blank" rel="noreferrer">
            the member app
          </a>{' '}
          open beside it, and watch the balance move.
        </>
      }
      actions={
        till && (
          <Button variant="outline-primary" onClick={closeTill}>
            Change unit
          </Button>
        )
      }
    >
      {till ? (
        <>
          <Sale key={saleNumber} onPaid={() => setSaleNumber(saleNumber + 1)} />
          <Receipts />
        </>
      ) : (
        <Panel className="form-width">
          <FieldForm fields={FIELDS} action="Open till" onSubmit={openTill} />
        </Panel>
      )}
    </Page>
  );
}
