import { Button, EmptyState } from '@shared/components';
import { onReturnToApp } from '@shared/utils/app-state';
import { CameraView, useCameraPermissions } from 'expo-camera';
import * as Linking from 'expo-linking';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const SETTINGS = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'datamatrix'] };

function Viewfinder({ onScan, children }) {
  const [torch, setTorch] = useState(false);
  const [failed, setFailed] = useState(false);
  if (failed) {
    return (
      <EmptyState
        role="alert"
        tone="amber"
        icon="camera-off-outline"
        title="The camera did not start"
        message="Another app may be using it."
        action={{ label: 'Try again', icon: 'refresh', onPress: () => setFailed(false) }}
      />
    );
  }
  return (
    <>
      <View className="min-h-72 grow items-center justify-center gap-4 overflow-hidden rounded-2xl bg-sky-ink p-6">
        <CameraView
          style={StyleSheet.absoluteFill}
          barcodeScannerSettings={SETTINGS}
          enableTorch={torch}
          onBarcodeScanned={onScan}
          onMountError={() => setFailed(true)}
        />
        <View className="aspect-[3/2] w-full rounded-2xl border-4 border-white" />
        <Button
          label={torch ? 'Turn the light off' : 'Turn the light on'}
          icon={torch ? 'flashlight-off' : 'flashlight'}
          variant="light"
          compact
          onPress={() => setTorch(!torch)}
        />
      </View>
      {children}
    </>
  );
}

/**
 * Asks for the camera, and calls `onScan` over and over while a code is in view. The children are
 * shown under its picture.
 */
export function BarcodeCamera({ onScan, children }) {
  const [permission, ask, readAgain] = useCameraPermissions({ request: true });
  useEffect(() => onReturnToApp(readAgain), [readAgain]);

  if (!permission) return null;
  if (permission.granted) return <Viewfinder onScan={onScan}>{children}</Viewfinder>;
  return (
    <EmptyState
      icon="camera-off-outline"
      title="Scanning needs the camera"
      message="It only reads the barcode. No picture is kept or sent."
      action={
        permission.canAskAgain
          ? { label: 'Allow the camera', onPress: () => ask() }
          : { label: 'Open settings', onPress: () => Linking.openSettings() }
      }
    />
  );
}
