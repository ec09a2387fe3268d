import { errorMessage } from '@shared/api/errors';
import { Button, Notice, Screen } from '@shared/components';
import { router } from 'expo-router';

import { BarcodeCamera } from './BarcodeCamera';
import { useScan } from './useScan';

function ScanNotice({ scan: { outcome, barcode, error, retry } }) {
  const notice = {
    waiting: {
      role: undefined,
      icon: 'barcode-scan',
      children: 'Hold the barcode, or the small square code, inside the frame.',
    },
    searching: { icon: 'magnify', children: 'Looking it up…' },
    unreadable: {
      tone: 'amber',
      title: 'That code names no product',
      children: 'Try another barcode on the pack.',
    },
    unknown: {
      tone: 'amber',
      title: `No product has the barcode ${barcode}`,
      children: 'We may sell it in another pack. Try its name.',
    },
    failed: {
      tone: 'red',
      children: errorMessage(error),
      action: { label: 'Try again', icon: 'refresh', onPress: retry },
    },
  }[outcome];
  return <Notice role="alert" {...notice} />;
}

export function ScanScreen() {
  const scan = useScan();
  return (
    <Screen
      title="Scan a pack"
      back="/search"
      footer={
        <Button
          label="Type instead"
          icon="magnify"
          variant="outlined"
          onPress={() => router.dismissTo('/search?focus=1')}
        />
      }
    >
      <BarcodeCamera onScan={scan.onScan}>
        <ScanNotice scan={scan} />
      </BarcodeCamera>
    </Screen>
  );
}
