import { useQuery } from '@tanstack/react-query';
import { ConfirmButton } from '../../components/Dialog.jsx';
import { FieldTable } from '../../components/FieldTable.jsx';
import { Heading } from '../../components/Page.jsx';
import { QueryView } from '../../components/QueryView.jsx';
import { instant } from '../../fields/plain-types.jsx';
import { useApiMutation } from '../../hooks/useApiMutation.js';
import { callApi, getQueryOptions } from '../../services/api.js';
import { formatMoney, pluralize } from '../../services/formats.js';

const FIELDS = [
  { name: 'title', label: 'Voucher' },
  {
    label: 'Holds',
    show: (voucher, club) =>
      voucher.source === 'points'
        ? pluralize(voucher.pointsCost, 'point')
        : formatMoney(voucher.value, club),
  },
  { name: 'createdAt', label: 'Created', type: instant },
  { name: 'expiresAt', label: 'Expires', type: instant },
];

function CancelAll({ vouchers, path }) {
  const voucherIds = vouchers.map(({ id }) => id);
  const cancel = useApiMutation(
    () => callApi('POST', `${path}/voucher-cancellations`, { voucherIds }),
    'Vouchers cancelled',
  );
  return (
    <ConfirmButton
      label="Cancel vouchers"
      title={`Cancel ${pluralize(vouchers.length, 'voucher')}?`}
      cancelLabel="Keep them"
      size="sm"
      danger
      mutation={cancel}
    >
      The codes stop working, and what they hold goes back to the balances.
    </ConfirmButton>
  );
}

export function ActiveVouchers({ path }) {
  const query = useQuery(getQueryOptions(`${path}/vouchers`));
  return (
    <section className="mb-4">
      <Heading>Active vouchers</Heading>
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <p className="text-body-secondary">None.</p>
          ) : (
            <>
              <FieldTable label="Active vouchers" fields={FIELDS} records={items} />
              <CancelAll vouchers={items} path={path} />
            </>
          )
        }
      </QueryView>
    </section>
  );
}
