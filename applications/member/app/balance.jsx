export { BalanceScreen as default } from '@features/wallet/BalanceScreen';
