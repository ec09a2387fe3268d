import { useFontScale } from './useFontScale';

/** True when text is so large that what sits side by side should be stacked. */
export const useLargeText = () => useFontScale() >= 1.4;
