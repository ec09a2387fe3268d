export { VoucherScreen as default } from '@features/vouchers/VoucherScreen';
