import type { StaticScreenProps } from '@react-navigation/native';

import { SpotForm } from '@/components/spot/SpotForm';
import { SpotLoader } from '@/components/spot/SpotLoader';

import { SpotScreen } from './SpotScreen';

/** Edits an own spot. A link to another member's spot shows its page. */
export function EditSpotScreen({ route }: StaticScreenProps<{ spotId: string }>) {
  return (
    <SpotLoader spotId={route.params.spotId}>
      {(spot) =>
        spot.isOwn ? <SpotForm initialPosition={spot} spot={spot} /> : <SpotScreen route={route} />
      }
    </SpotLoader>
  );
}
