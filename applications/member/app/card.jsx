export { CardScreen as default } from '@features/wallet/CardScreen';
