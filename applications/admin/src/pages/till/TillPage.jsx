import { useState } from 'react';
import { Button } from 'react-bootstrap';
import { FieldForm } from '../../components/FieldForm.jsx';
import { Page, Panel } from '../../components/Page.jsx';
import { oneOf, UNITS } from '../../fields/record-picker.jsx';
import { useClub } from '../../hooks/useClub.js';
import { call } from '../../services/api.js';
import { createStore } from '../../services/store.js';
import { MissingPage } from '../Mishaps.jsx';
import { Receipts } from './Receipts.jsx';
import { Sale } from './Sale.jsx';

const FIELDS = [
  {
    name: 'unitId',
    label: 'Unit',
    hint: 'Opening creates a till key for it, as a real till would need.',
    type: oneOf(UNITS),
  },
];

// Outside the page, so that the till stays open during a look at a member's ledger.
const openTill = createStore(null);

async function open({ unitId }) {
  const { key, unitName } = await call('POST', '/admin/till-keys', { unitId, label: 'Demo till' });
  const post = (path, body) => call('POST', `/till/${path}`, body, { token: key });
  openTill.set({ unitName, post, receipts: [] });
}

export function TillPage() {
  const till = openTill.useValue();
  const [saleNumber, setSaleNumber] = useState(0);
  if (!useClub().demo) return <MissingPage />;

  function addReceipt(receipt) {
    const others = till.receipts.filter(({ receiptId }) => receiptId !== receipt.receiptId);
    openTill.set({ ...till, receipts: [receipt, ...others] });
  }

  function finishSale(receipt) {
    addReceipt(receipt);
    setSaleNumber(saleNumber + 1);
  }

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
          <Button variant="outline-primary" onClick={() => openTill.set(null)}>
            Change unit
          </Button>
        )
      }
    >
      {till ? (
        <>
          <Sale key={saleNumber} till={till} onPaid={finishSale} />
          <Receipts till={till} onReturned={addReceipt} />
        </>
      ) : (
        <Panel className="form-width">
          <FieldForm fields={FIELDS} action="Open till" onSubmit={open} />
        </Panel>
      )}
    </Page>
  );
}
