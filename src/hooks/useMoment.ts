import { useMemo, useState } from 'react';
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { RoutePoint } from '../analysis/geometry/route';
import type { OpenRecording } from '../analysis/openRecording';
import { createReplayReader, type Moment } from '../analysis/replay/reader';
import { poseAt, trackOf, type Waypoint } from '../analysis/replay/track';
import { createQueue } from '../utils/queue';
import type { Playback } from './usePlayback';
import { useServices } from './useServices';

/** Values change no faster than this while playing: the stream's rate, and still legible. */
const REDRAW_MS = 250;

/** The values at the play head, and the car's pose, which moves without a render. */
export function useMoment(
  open: OpenRecording,
  route: RoutePoint[],
  { position, running, rate }: Playback,
) {
  const { database } = useServices();
  const start = open.stats.fromT ?? 0;
  const [{ data, error }, setAnswer] = useState<{
    data?: Moment;
    error?: unknown;
  }>({});
  const exact = useSharedValue<Waypoint[]>([]);

  const show = useMemo(() => {
    const momentAt = createReplayReader(database, open);
    const inTurn = createQueue();
    let wanted = 0;
    return (ms: number) => {
      wanted = ms;
      // A scrub asks faster than samples are read: only the latest is answered.
      inTurn(async () => {
        if (ms === wanted) {
          const moment = await momentAt(start + ms);
          exact.set(moment.track);
          setAnswer({ data: moment });
        }
      }).catch(failure => setAnswer({ error: failure }));
    };
  }, [database, open, start, exact]);

  const step = running ? REDRAW_MS * rate : 1;
  useAnimatedReaction(
    () => Math.floor(position.get() / step),
    (now, before) => {
      if (now !== before) {
        scheduleOnRN(show, position.get());
      }
    },
  );

  // A scrub outruns the exact track, and then follows the thinned route.
  const rough = useMemo(
    () => trackOf(route, (_, after) => after.afterGap === true),
    [route],
  );
  const pose = useDerivedValue(() => {
    const t = start + position.get();
    return poseAt(exact.get(), t) ?? poseAt(rough, t);
  });

  const reload = () => show(position.get());
  return { loaded: { data, error, reload }, pose };
}
