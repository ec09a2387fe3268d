import { Notice } from '@shared/components';
import { isBelowZero } from './wallet-text';

const WALLETS = [
  { balance: 'cashbackBalance', title: 'Why your cashback is below zero', name: 'cashback' },
  { balance: 'pointsBalance', title: 'Why your points are below zero', name: 'points' },
];

/** Explains each balance that is below zero. Usually shows nothing. */
export function BelowZeroNotice({ wallet }) {
  return WALLETS.filter(({ balance }) => isBelowZero(wallet[balance])).map(({ title, name }) => (
    <Notice key={name} tone="amber" title={title}>
      A purchase was returned or cancelled after you had spent the {name} it earned. There is
      nothing to pay: what you earn next makes it up. Until then, you cannot make new {name}{' '}
      vouchers.
    </Notice>
  ));
}
