import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand';
import { useGapSkip } from '../../src/hooks/useGapSkip';
import { usePlayback } from '../../src/hooks/usePlayback';

const DURATION_MS = 600_000;

const advanceTime = ms => act(() => jest.advanceTimersByTimeAsync(ms));

async function startPlayback({ rate = 1, gap = null } = {}) {
  const store = createStore(() => ({ gap }));
  const { result } = renderHook(() => {
    const playback = usePlayback(DURATION_MS);
    useGapSkip(store, playback, 0);
    return playback;
  });
  act(() => result.current.setRate(rate));
  await advanceTime(100);
  act(() => result.current.play());
  return result;
}

const readPositionMs = playback => playback.current.playhead.position.get();

test.each([1, 4, 16])(
  'at %d× the playhead advances at that multiple of real time',
  async rate => {
    const playback = await startPlayback({ rate });
    await advanceTime(10_000);
    expect(readPositionMs(playback) / (10_000 * rate)).toBeCloseTo(1, 1);
  },
);

test('a pause stops the playhead on a whole second', async () => {
  const playback = await startPlayback();
  await advanceTime(3200);
  act(() => playback.current.pause());
  await advanceTime(5000);
  expect(readPositionMs(playback)).toBe(3000);
});

test('the playhead does not advance during a scrub', async () => {
  const playback = await startPlayback();
  playback.current.playhead.isScrubbing.set(true);
  await advanceTime(5000);
  expect(readPositionMs(playback)).toBe(0);
});

test('playback stops at the end', async () => {
  const playback = await startPlayback({ rate: 64 });
  await advanceTime(11_000);
  expect([playback.current.playing, readPositionMs(playback)]).toEqual([
    false,
    DURATION_MS,
  ]);
});

test('playing from the end starts again', async () => {
  const playback = await startPlayback();
  act(() => playback.current.pauseAt(DURATION_MS));
  act(() => playback.current.play());
  await advanceTime(2000);
  expect(readPositionMs(playback)).toBeCloseTo(2000, -3);
});

test('playback skips to the end of a gap', async () => {
  const playback = await startPlayback({ gap: { fromT: 0, toT: 300_000 } });
  await advanceTime(2500);
  expect(readPositionMs(playback)).toBeCloseTo(301_000, -3);
});
