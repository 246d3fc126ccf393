import Globe from 'lucide-react-native/icons/globe';
import UsersRound from 'lucide-react-native/icons/users-round';
import { View } from 'react-native';

import { RadioRow, Sheet } from '@/components/ui';
import type { Audience } from '@/dtos';

/** How each audience is named and drawn. */
export const AUDIENCE_OPTIONS = {
  members: { title: 'All members', subtitle: 'Everyone signed in to Sepal', icon: Globe },
  buddies: { title: 'Buddies', subtitle: 'Only people you’re buddies with', icon: UsersRound },
} satisfies Record<Audience, unknown>;

const AUDIENCES: Audience[] = ['members', 'buddies'];

interface AudienceSheetProps {
  visible: boolean;
  value: Audience;
  onChange: (audience: Audience) => void;
  onClose: () => void;
}

/** Asks who can see a post or story, and closes after the choice. */
export function AudienceSheet({ visible, value, onChange, onClose }: AudienceSheetProps) {
  function selectAudience(audience: Audience) {
    onChange(audience);
    onClose();
  }

  return (
    <Sheet visible={visible} onClose={onClose} title="Who can see this?">
      <View role="radiogroup">
        {AUDIENCES.map((audience) => (
          <RadioRow
            key={audience}
            {...AUDIENCE_OPTIONS[audience]}
            selected={audience === value}
            onPress={() => selectAudience(audience)}
          />
        ))}
      </View>
    </Sheet>
  );
}
