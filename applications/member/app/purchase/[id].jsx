export { PurchaseScreen as default } from '@features/history/PurchaseScreen';
