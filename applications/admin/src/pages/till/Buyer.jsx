import { useQuery } from '@tanstack/react-query';
import { Button, Form, InputGroup } from 'react-bootstrap';
import { Options } from '../../fields/plain-types.jsx';
import { useClub } from '../../hooks/useClub.js';
import { getQueryOptions } from '../../services/api.js';
import { formatMoney, pluralize } from '../../services/formats.js';
import { postAsTill } from './till-store.js';

const KINDS = { memberNumber: 'Card number', taxId: 'Tax ID' };

export const NO_BUYER = { kind: 'memberNumber', typed: '' };

export const toMember = ({ kind, typed }) => (typed.trim() ? { [kind]: typed } : undefined);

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

function MemberCheck({ member }) {
  const club = useClub();
  const { data, error } = useQuery({
    queryKey: ['member-check', member],
    queryFn: () => postAsTill('member-checks', { member }),
    gcTime: 0,
  });
  if (!data || error) return error?.message;
  const { firstName, pointsBalance, cashbackBalance } = data;
  return pointsBalance === null
    ? `${firstName} is a member. Only the card shows the balances.`
    : `${firstName} has ${pluralize(pointsBalance, 'point')} and ${formatMoney(cashbackBalance, club)}.`;
}

/** `member` is what `buyer` names, once the typing has paused. */
export function Buyer({ buyer, member, onChange }) {
  return (
    <div className="mb-3">
      <Form.Label htmlFor="till-member">Member</Form.Label>
      <InputGroup>
        <Form.Select
          aria-label="Found by"
          className="w-auto flex-grow-0"
          value={buyer.kind}
          onChange={({ target }) => onChange({ ...buyer, kind: target.value })}
        >
          <Options labels={KINDS} />
        </Form.Select>
        <Form.Control
          id="till-member"
          autoComplete="off"
          value={buyer.typed}
          onChange={({ target }) => onChange({ ...buyer, typed: target.value })}
        />
      </InputGroup>
      <div className="form-text" aria-live="polite">
        {member && <MemberCheck member={member} />}
      </div>
      <NewestCards onPick={(typed) => onChange({ ...NO_BUYER, typed })} />
    </div>
  );
}
