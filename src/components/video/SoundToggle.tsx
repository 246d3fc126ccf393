import { useEvent } from 'expo';
import type { VideoPlayer } from 'expo-video';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';

import { IconButton } from '@/components/ui';

function toggleSound(player: VideoPlayer) {
  player.muted = !player.muted;
}

interface SoundToggleProps {
  player: VideoPlayer;
  /** `plain` is for a parent that has a dark fill of its own. */
  variant?: 'overlay' | 'plain';
}

/** Turns the sound of one player on or off; the next video starts muted again. */
export function SoundToggle({ player, variant = 'overlay' }: SoundToggleProps) {
  const { muted } = useEvent(player, 'mutedChange', { muted: player.muted });

  return (
    <IconButton
      compact
      variant={variant}
      color="on-picture"
      icon={muted ? VolumeX : Volume2}
      label={muted ? 'Turn sound on' : 'Turn sound off'}
      onPress={() => toggleSound(player)}
    />
  );
}
