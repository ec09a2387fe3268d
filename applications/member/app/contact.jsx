export { ContactScreen as default } from '@features/club/ContactScreen';
