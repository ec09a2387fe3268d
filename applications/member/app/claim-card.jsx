export { ClaimCardScreen as default } from '@features/auth/ClaimCardScreen';
