import { useState } from 'react';
import { Form } from 'react-bootstrap';
import { ConfirmButton } from '../../components/Dialog.jsx';
import { useApiMutation } from '../../hooks/useApiMutation.js';
import { useClub } from '../../hooks/useClub.js';
import { formatMoney } from '../../services/formats.js';
import { newNumber, postAsTill, rememberReturn } from './till-store.js';

/** `left` says how many of each line have not come back to this till. */
export function ReturnButton({ receipt: { receiptId, items }, left }) {
  const club = useClub();
  const [draft, setDraft] = useState(null);
  const takeBack = useApiMutation(async () => {
    const { quantities, ...request } = draft;
    const lines = items
      .map(({ sku }, index) => ({ sku, line: index + 1, qty: Number(quantities[index]) }))
      .filter(({ qty }) => qty !== 0);
    const figures = await postAsTill('returns', { ...request, receiptId, items: lines });
    rememberReturn(receiptId, { ...figures, lines });
  }, 'Returned');

  return (
    <ConfirmButton
      label="Return"
      title="What has come back?"
      size="sm"
      mutation={takeBack}
      onOpen={() =>
        setDraft({ returnId: newNumber('BACK'), quantities: left, withholdShortfall: true })
      }
    >
      {items.map(({ name, unitPrice }, index) => (
        <Form.Group
          key={index}
          controlId={`return-line-${index}`}
          className="d-flex align-items-center justify-content-between mb-2 gap-3"
        >
          <Form.Label className="mb-0">
            {index + 1}. {name}, {formatMoney(unitPrice, club)}
          </Form.Label>
          <Form.Control
            type="number"
            className="w-25"
            min={0}
            max={left[index]}
            disabled={left[index] === 0}
            value={draft?.quantities[index]}
            onChange={({ target }) =>
              setDraft({ ...draft, quantities: draft.quantities.with(index, target.value) })
            }
          />
        </Form.Group>
      ))}
      <Form.Check
        id="return-withhold"
        className="mt-3"
        label="Withhold cashback that was earned on these and is already spent"
        checked={draft?.withholdShortfall}
        onChange={({ target }) => setDraft({ ...draft, withholdShortfall: target.checked })}
      />
    </ConfirmButton>
  );
}
