export { MemberHomeScreen as default } from '@features/home/MemberHomeScreen';
