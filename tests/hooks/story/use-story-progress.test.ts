import { renderHook } from '@testing-library/react-native';

import { useStoryProgress } from '@/hooks/story/use-story-progress';

function renderProgress() {
  const options = { durationMs: 1000, isShown: true, isRunning: true, onEnd: jest.fn() };
  const { rerender } = renderHook(useStoryProgress, { initialProps: options });
  const runFor = (durationMs: number, changes: Partial<typeof options> = {}) => {
    rerender({ ...options, ...changes });
    jest.advanceTimersByTime(durationMs);
  };
  return { runFor, onEnd: options.onEnd };
}

describe('useStoryProgress', () => {
  beforeEach(() => void jest.useFakeTimers());
  afterEach(() => void jest.useRealTimers());

  it('does not end while paused', () => {
    const { runFor, onEnd } = renderProgress();

    runFor(2000, { isRunning: false });

    expect(onEnd).not.toHaveBeenCalled();
  });

  it('ends after the remaining time once resumed', () => {
    const { runFor, onEnd } = renderProgress();
    runFor(600);
    runFor(100, { isRunning: false });

    runFor(500);

    expect(onEnd).toHaveBeenCalledTimes(1);
  });

  it('restarts when the story is shown again', () => {
    const { runFor, onEnd } = renderProgress();
    runFor(600);
    runFor(100, { isShown: false });

    runFor(900);

    expect(onEnd).not.toHaveBeenCalled();
  });
});
