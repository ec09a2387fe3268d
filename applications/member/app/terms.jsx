export { TermsScreen as default } from '@features/auth/TermsScreen';
