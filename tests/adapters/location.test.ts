import { nativeLocation } from '@/adapters/location';

const mockRequestPermission = jest.fn();
const mockGetLastKnownPosition = jest.fn();

jest.mock('expo-location', () => ({
  requestForegroundPermissionsAsync: () => mockRequestPermission(),
  getLastKnownPositionAsync: () => mockGetLastKnownPosition(),
  getCurrentPositionAsync: async () => ({ coords: { latitude: 48.1, longitude: 11.6 } }),
}));

it('returns null without the permission', async () => {
  mockRequestPermission.mockResolvedValue({ granted: false });

  expect(await nativeLocation.requestPosition()).toBeNull();
});

it('prefers a recent position', async () => {
  mockRequestPermission.mockResolvedValue({ granted: true });
  mockGetLastKnownPosition.mockResolvedValue({ coords: { latitude: 52.5, longitude: 13.4 } });

  expect(await nativeLocation.requestPosition()).toEqual({ lat: 52.5, lon: 13.4 });
});

it('measures the position when there is no recent one', async () => {
  mockRequestPermission.mockResolvedValue({ granted: true });
  mockGetLastKnownPosition.mockResolvedValue(null);

  expect(await nativeLocation.requestPosition()).toEqual({ lat: 48.1, lon: 11.6 });
});
