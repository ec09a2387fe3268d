import { useState } from 'react';
import { Button } from 'react-bootstrap';
import { create } from 'zustand';
import { FieldForm } from '../../components/FieldForm.jsx';
import { Page, Panel } from '../../components/Page.jsx';
import { oneOf, UNITS } from '../../fields/record-picker.jsx';
import { useClub } from '../../hooks/useClub.js';
import { callApi } from '../../services/api.js';
import { NoSuchPage } from '../ErrorPages.jsx';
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
const useTillStore = create(() => ({ till: null }));
const setTill = (till) => useTillStore.setState({ till });

async function open({ unitId }) {
  const { key, unitName } = await callApi('POST', '/admin/till-keys', {
    unitId,
    label: 'Demo till',
  });
  const post = (path, body) => callApi('POST', `/till/${path}`, body, { token: key });
  setTill({ unitName, post, receipts: [] });
}

export function TillPage() {
  const { till } = useTillStore();
  const [saleNumber, setSaleNumber] = useState(0);
  if (!useClub().demo) return <NoSuchPage />;

  function addReceipt(receipt) {
    const others = till.receipts.filter(({ receiptId }) => receiptId !== receipt.receiptId);
    setTill({ ...till, receipts: [receipt, ...others] });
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
          <Button variant="outline-primary" onClick={() => setTill(null)}>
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
