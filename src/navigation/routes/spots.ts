import { EditSpotScreen } from '@/screens/spot/EditSpotScreen';
import { NewSpotScreen } from '@/screens/spot/NewSpotScreen';
import { SpotScreen } from '@/screens/spot/SpotScreen';

import { modalOptions } from '../screen-options';

/** The routes for reading and writing spots. */
export const spotRoutes = {
  Spot: { screen: SpotScreen, linking: 'spots/:spotId' },
  NewSpot: { screen: NewSpotScreen, linking: 'new-spot', options: modalOptions },
  EditSpot: { screen: EditSpotScreen, linking: 'spots/:spotId/edit', options: modalOptions },
};
