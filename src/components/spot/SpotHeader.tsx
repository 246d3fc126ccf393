import { StackActions } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { View } from 'react-native';

import { CoverHeader } from '@/components/containers';
import { PinSymbol } from '@/components/map/markers';
import { PositionCard } from '@/components/map/PositionCard';
import { ShareButton } from '@/components/share/ShareButton';
import { Avatar, Button, IconButton, Notice, OfflineBanner, SectionHeading, Text } from '@/components/ui';
import type { Spot, SpotType } from '@/dtos';
import { useSpotOptions } from '@/hooks/spot/use-spot-options';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { showActionSheet } from '@/stores/action-sheet.store';
import { useIsMediaCovered } from '@/stores/discreet-mode.store';
import { showSpotOnMap } from '@/stores/map.store';
import { updatePostDraft } from '@/stores/post-draft.store';
import { formatCoordinates } from '@/utils/spot/geo';

import { SPOT_TYPES } from './spot-types';
import { SpotAccessTag, SpotFacts } from './SpotSummary';

const NOTICES: Record<SpotType, string> = {
  community: 'A pin doesn’t mean cannabis use is allowed here.',
  pharmacy: 'For information only. Sepal sells nothing and gives no medical advice.',
  shop: 'For information only. Sepal sells nothing.',
};

/** Everything on a spot's page above its posts. */
export function SpotHeader({ spot }: { spot: Spot }) {
  const navigation = useAppNavigation();
  const actions = useSpotOptions(spot);
  const { id, name, type, creator } = spot;
  const coverUrl = useIsMediaCovered(id) ? undefined : spot.coverUrl;

  function postHere() {
    updatePostDraft({ spot: { id, name } });
    navigation.navigate('NewPost');
  }

  function openMap() {
    showSpotOnMap(spot);
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Map' }));
  }

  return (
    <View className="gap-3 pb-2">
      <View className="-mx-4 -mt-1">
        <CoverHeader
          url={coverUrl}
          fallbackImage={SPOT_TYPES[type].cover}
          height={190}
          actions={
            <>
              <ShareButton contentRef={{ kind: 'spot', id }} variant="overlay" />
              <IconButton
                icon={Ellipsis}
                label="Spot options"
                variant="overlay"
                onPress={() => showActionSheet({ title: name, actions })}
              />
            </>
          }
        />
      </View>
      <View className="-mt-10 gap-1">
        <PinSymbol type={type} isLarge />
        <Text role="heading" variant="title" className="mt-1">
          {name}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
          <SpotFacts spot={spot} />
          <SpotAccessTag spot={spot} />
        </View>
      </View>
      <OfflineBanner />
      {spot.description !== '' && <Text>{spot.description}</Text>}
      {creator && (
        <View className="flex-row items-center gap-2">
          <Avatar name={creator.displayName} url={creator.avatarUrl} size={24} />
          <Text variant="small" color="foreground-muted" className="flex-1">
            {`Added by ${spot.isOwn ? 'you' : creator.displayName}`}
          </Text>
        </View>
      )}
      <Button label="Post here" icon={Camera} onPress={postHere} />
      <PositionCard
        position={spot}
        type={type}
        title={[spot.address, spot.city].filter(Boolean).join(', ') || formatCoordinates(spot)}
        actionLabel="Map"
        onPress={openMap}
      />
      <Notice tone="plain" message={NOTICES[type]} />
      <SectionHeading title="Posts" />
    </View>
  );
}
