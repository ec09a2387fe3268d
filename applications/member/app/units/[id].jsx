export { UnitScreen as default } from '@features/units/UnitScreen';
