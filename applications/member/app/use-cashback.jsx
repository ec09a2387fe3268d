export { CashbackScreen as default } from '@features/vouchers/CashbackScreen';
