import { EmptyState } from '@shared/components';

/** In a browser, expo-camera would fetch its decoder from another site. */
export const BarcodeCamera = () => (
  <EmptyState
    icon="barcode-scan"
    title="Scanning works in the phone app"
    message="Here, you can search for the digits under the barcode."
  />
);
