import { useState } from 'react';

function createPlayer() {
  return {
    play: jest.fn(),
    pause: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  };
}

export const VideoView = 'VideoView';

/** Returns one fake player per component, after passing it to `setup` as expo-video does. */
export function useVideoPlayer(_source: unknown, setup?: (player: ReturnType<typeof createPlayer>) => void) {
  const [player] = useState(() => {
    const newPlayer = createPlayer();
    setup?.(newPlayer);
    return newPlayer;
  });
  return player;
}
