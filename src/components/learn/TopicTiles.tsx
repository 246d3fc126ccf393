import type { LucideIcon } from 'lucide-react-native';
import BadgeQuestionMark from 'lucide-react-native/icons/badge-question-mark';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Network from 'lucide-react-native/icons/network';
import { useWindowDimensions, View } from 'react-native';

import { Card, IconBadge, Text } from '@/components/ui';
import { useAppNavigation, type AppNavigation } from '@/hooks/use-app-navigation';

/** The width in px that the longest label needs at the default text size. */
const MIN_TILE_WIDTH = 88;

const TILES: { label: string; icon: LucideIcon; openScreen: (navigation: AppNavigation) => void }[] = [
  { label: 'Aroma wheel', icon: ChartPie, openScreen: (navigation) => navigation.navigate('AromaWheel') },
  { label: 'Cannabinoids', icon: Network, openScreen: (navigation) => navigation.navigate('Cannabinoids') },
  { label: 'Myth checks', icon: BadgeQuestionMark, openScreen: (navigation) => navigation.navigate('Myths') },
  { label: 'Video series', icon: CirclePlay, openScreen: (navigation) => navigation.navigate('VideoSeries') },
  {
    label: 'Extracts',
    icon: FlaskConical,
    openScreen: (navigation) => navigation.navigate('Articles', { section: 'extracts' }),
  },
  { label: 'Recipes', icon: ChefHat, openScreen: (navigation) => navigation.navigate('Recipes') },
];

/** The grid that leads to the parts of the knowledge area. */
export function TopicTiles() {
  const navigation = useAppNavigation();
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap gap-2">
      {TILES.map(({ label, icon, openScreen }, index) => (
        <Card
          key={label}
          onPress={() => openScreen(navigation)}
          className="grow basis-[30%] items-center gap-2 px-0 py-3"
          style={{ minWidth: MIN_TILE_WIDTH * fontScale }}
        >
          <IconBadge icon={icon} tone={index % 2 === 0 ? 'accent' : 'primary'} />
          <Text variant="caption" className="text-center font-semibold">
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}
