import { useState } from 'react';
import { View } from 'react-native';

import type { ScannerAdapter, ScannerPreviewProps } from '@/adapters/scanner';
import { TextField } from '@/components/ui';

/** With the value `denied` under this localStorage key, the camera permission is refused. */
const PERMISSION_STORAGE_KEY = 'dev/camera';

async function hasPermission(): Promise<boolean> {
  return localStorage.getItem(PERMISSION_STORAGE_KEY) !== 'denied';
}

function TypedPreview({ onScan }: ScannerPreviewProps) {
  const [payload, setPayload] = useState('');

  function deliverPayload() {
    // A camera reports one code in several frames.
    onScan(payload);
    onScan(payload);
  }

  return (
    <View style={{ padding: 12 }}>
      <TextField
        label="Simulated QR code"
        hideLabel
        placeholder="Simulated QR code, then Enter"
        value={payload}
        onChangeText={setPayload}
        onSubmitEditing={deliverPayload}
      />
    </View>
  );
}

/** Stands in for the camera with a field that takes a QR code's text. */
export const browserScanner: ScannerAdapter = {
  requestPermission: hasPermission,
  hasPermission,
  Preview: TypedPreview,
};
