import { Keyboard, Pressable, View } from 'react-native';

import type { StorySequenceState } from './viewer-state';

const HOLD_DELAY_MS = 250;

/** A touch pauses the story at once, and hides the controls when it becomes a hold. */
export type TouchState = 'released' | 'pressed' | 'held';

interface StoryTapZonesProps {
  sequence: StorySequenceState;
  isDisabled: boolean;
  /** Makes a tap close the keyboard, so that it cannot discard a reply. */
  isReplying: boolean;
  onTouchStateChange: (touchState: TouchState) => void;
}

/** The invisible buttons over a story: its left third goes back, and the rest goes forward. */
export function StoryTapZones({ sequence, isDisabled, isReplying, onTouchStateChange }: StoryTapZonesProps) {
  const zones = [
    { label: 'Previous story', className: 'flex-1', onPress: sequence.showPrevious },
    { label: 'Next story', className: 'flex-[2]', onPress: sequence.showNext },
  ];
  return (
    <View className="absolute inset-0 flex-row">
      {zones.map(({ label, className, onPress }) => (
        <Pressable
          key={label}
          role="button"
          aria-label={label}
          disabled={isDisabled}
          delayLongPress={HOLD_DELAY_MS}
          onPressIn={() => onTouchStateChange('pressed')}
          onLongPress={() => onTouchStateChange('held')}
          onPressOut={() => onTouchStateChange('released')}
          onPress={isReplying ? Keyboard.dismiss : onPress}
          className={className}
        />
      ))}
    </View>
  );
}
