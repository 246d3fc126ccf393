import city from '../../assets/interests/city.jpg';
import cooking from '../../assets/interests/cooking.jpg';
import growing from '../../assets/interests/growing.jpg';
import hemp from '../../assets/interests/hemp.jpg';
import law from '../../assets/interests/law.jpg';
import outdoors from '../../assets/interests/outdoors.jpg';
import safety from '../../assets/interests/safety.jpg';
import science from '../../assets/interests/science.jpg';
import terpenes from '../../assets/interests/terpenes.jpg';
import wellbeing from '../../assets/interests/wellbeing.jpg';

/** Tile artwork by interest id. An interest that is newer than the app has none. */
export const INTEREST_IMAGES: Partial<Record<string, number>> = {
  city,
  cooking,
  growing,
  hemp,
  law,
  outdoors,
  safety,
  science,
  terpenes,
  wellbeing,
};
