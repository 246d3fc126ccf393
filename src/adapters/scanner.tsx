import { Camera, CameraView } from 'expo-camera';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';

export interface ScannerPreviewProps {
  /** Called repeatedly for as long as a QR code is in view. */
  onScan: (payload: string) => void;
  onError: () => void;
}

/** The camera as a QR code reader. */
export interface ScannerAdapter {
  /** Shows the system's prompt if it may still be shown, and resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  /** Fills its parent with the camera's picture. */
  Preview: ComponentType<ScannerPreviewProps>;
}

function CameraPreview({ onScan, onError }: ScannerPreviewProps) {
  return (
    <CameraView
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** The scanner on expo-camera. */
export const nativeScanner: ScannerAdapter = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  Preview: CameraPreview,
};
