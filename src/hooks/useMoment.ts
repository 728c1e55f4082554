import { useMemo, useState } from 'react';
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStore, type StoreApi } from 'zustand';
import type { RoutePoint } from '../analysis/geometry/route';
import type { OpenRecording } from '../analysis/openRecording';
import { createReplayReader, type Moment } from '../analysis/replay/reader';
import { poseAt, trackOf, type Waypoint } from '../analysis/replay/track';
import { createQueue } from '../utils/queue';
import type { Playhead } from './usePlayback';
import { useServices } from './useServices';

/** Each value subscribes on its own, so that an update renders only what changed. */
export type MomentStore = StoreApi<Moment>;

/** The values at the playhead, and the car's pose, which moves without a render. */
export function useMoment(
  open: OpenRecording,
  route: RoutePoint[],
  { position, readoutPosition }: Playhead,
) {
  const { database } = useServices();
  const startT = open.stats.fromT ?? 0;
  const [store, setStore] = useState<MomentStore>();
  const [error, setError] = useState<unknown>();
  const exactTrack = useSharedValue<Waypoint[]>([]);

  const loadMoment = useMemo(() => {
    const readMoment = createReplayReader(database, open);
    const enqueue = createQueue();
    let momentStore: MomentStore | undefined;
    let latestMs = 0;
    return (elapsedMs: number) => {
      latestMs = elapsedMs;
      enqueue(async () => {
        // A scrub requests faster than samples load, so stale requests are dropped.
        if (elapsedMs !== latestMs) {
          return;
        }
        const moment = await readMoment(startT + elapsedMs);
        exactTrack.set(moment.track);
        if (momentStore) {
          momentStore.setState(moment, true);
        } else {
          momentStore = createStore(() => moment);
          setStore(momentStore);
        }
      }).catch(setError);
    };
  }, [database, open, startT, exactTrack]);

  useAnimatedReaction(
    () => readoutPosition.get(),
    (elapsedMs, previousMs) => {
      if (elapsedMs !== previousMs) {
        scheduleOnRN(loadMoment, elapsedMs);
      }
    },
  );

  // Until the samples of a seek have loaded, the marker follows the thinned route.
  const thinnedTrack = useMemo(
    () => trackOf(route, (_, after) => after.afterGap === true),
    [route],
  );
  const pose = useDerivedValue(() => {
    const t = startT + position.get();
    return poseAt(exactTrack.get(), t) ?? poseAt(thinnedTrack, t);
  });

  const reload = () => {
    setError(undefined);
    loadMoment(readoutPosition.get());
  };
  return { loaded: { data: store, error, reload }, pose };
}
