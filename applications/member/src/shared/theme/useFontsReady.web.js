import { FontDisplay, useFonts } from 'expo-font';
import { fontFiles } from './fonts';

const swapped = () =>
  Object.fromEntries(
    Object.entries(fontFiles).map(([family, uri]) => [family, { uri, display: FontDisplay.SWAP }]),
  );

/** A browser draws in its own font until these arrive, so nothing waits for the download. */
export const useFontsReady = () => true;

/** Fetches the fonts, once the first frame is painted. */
export function LateFonts() {
  useFonts(swapped());
  return null;
}
