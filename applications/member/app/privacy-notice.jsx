export { PrivacyScreen as default } from '@features/club/PrivacyScreen';
