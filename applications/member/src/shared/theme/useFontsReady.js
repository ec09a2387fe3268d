import { useFonts } from 'expo-font';
import { fontFiles } from './fonts';

/** A phone reads the fonts from its disk, and would not redraw text that was drawn before them. */
export function useFontsReady() {
  const [loaded, error] = useFonts(fontFiles);
  return loaded || Boolean(error);
}

/** Only a browser loads its fonts after the first frame. */
export const LateFonts = () => null;
