import type { StaticScreenProps } from '@react-navigation/native';

import { SpotForm } from '@/components/spot/SpotForm';
import { SpotLoader } from '@/components/spot/SpotLoader';

/** Edits an own spot. */
export function EditSpotScreen({ route }: StaticScreenProps<{ spotId: string }>) {
  return (
    <SpotLoader spotId={route.params.spotId}>
      {(spot) => <SpotForm initialPosition={spot} spot={spot} />}
    </SpotLoader>
  );
}
