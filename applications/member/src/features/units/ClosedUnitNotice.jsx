import { Notice } from '@shared/components';

export function ClosedUnitNotice({ unit, action }) {
  return (
    <Notice tone="amber" icon="store-off-outline" title={`${unit.name} has closed`} action={action}>
      Choose a new home unit. Your points and cashback are safe, and any voucher for that unit alone
      was refunded.
    </Notice>
  );
}
