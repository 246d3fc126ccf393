import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';

import { nativeScanner } from '@/adapters/scanner';

jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: async () => ({ granted: false }),
    requestCameraPermissionsAsync: jest.fn(),
  },
  CameraView: 'CameraView',
}));

it('reads the permission without a prompt', async () => {
  expect(await nativeScanner.hasPermission()).toBe(false);
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

it('reports the payload of a scanned code', () => {
  const onScan = jest.fn();
  render(<nativeScanner.Preview onScan={onScan} onError={jest.fn()} />);

  fireEvent(screen.root, 'barcodeScanned', { type: 'qr', data: 'https://sepal.example/invite/1' });

  expect(onScan).toHaveBeenCalledWith('https://sepal.example/invite/1');
});
