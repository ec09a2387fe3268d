export { ChooseUnitScreen as default } from '@features/units/ChooseUnitScreen';
