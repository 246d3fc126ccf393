import BookOpen from 'lucide-react-native/icons/book-open';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';

import communityImage from '../../../assets/tour/community.jpg';
import journalImage from '../../../assets/tour/journal.jpg';
import learnImage from '../../../assets/tour/learn.jpg';
import mapImage from '../../../assets/tour/map.jpg';

/** The pages of the tour. Each carries the icon that opens its area in the app. */
export const TOUR_SLIDES = [
  {
    title: 'Share with your people',
    message: 'Post photos, videos and stories. Each time, you choose: all members, or only your buddies.',
    image: communityImage,
    icon: House,
  },
  {
    title: 'Know what’s true',
    message: 'Clear articles on health, law and safety, with myth checks, recipes and a daily quiz.',
    image: learnImage,
    icon: BookOpen,
  },
  {
    title: 'Find good places',
    message: 'Explore pharmacies, shops and community spots. Your own spots start out as buddies only.',
    image: mapImage,
    icon: MapIcon,
  },
  {
    title: 'Keep a private journal',
    message: 'Note how you feel and look back on your week. It stays off until you turn it on.',
    image: journalImage,
    icon: NotebookPen,
  },
];
