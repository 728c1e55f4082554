import { z } from 'zod';
import { SECOND } from '../../../src/utils/clock';
import { clamp } from '../../../src/utils/numbers';
import { pointOf } from '../landscape';
import { PLACES } from '../places';
import { updateStatus } from '../software';
import type { Car } from '../state';
import { apply, command, coordinates } from './command';

export const TRACKS = ['Long Way Home', 'Regen', 'Night Tariff', 'Open Road'];
export const STATIONS = ['Morning Drive', 'Classical', 'News'];
export const VOLUME = { step: 1 / 3, max: 31 / 3 };

const TEXT = 'android.intent.extra.TEXT';

const skip = (list: 'track' | 'favourite', by: number) =>
  command({}, car => apply(car, { [list]: car.state[list] + by }));

const setVolume = (car: Car, volume: number) =>
  apply(car, { volume: clamp(volume, 0, VOLUME.max) });

const nudgeVolume = (steps: number) =>
  command({}, car => setVolume(car, car.state.volume + steps * VOLUME.step));

/** The made-up country has no addresses, so each one lies at the lake. */
const sendAddress = command(
  {
    type: z.literal('share_ext_content_raw'),
    value: z.object({ [TEXT]: z.string().min(1) }),
    locale: z.string(),
    timestamp_ms: z.coerce.number(),
  },
  (car, { value }) =>
    apply(car, {
      destination: { name: value[TEXT], point: PLACES.lake.point },
    }),
);

export const screenCommands = {
  media_toggle_playback: command({}, car =>
    apply(car, { playing: !car.state.playing }),
  ),
  media_next_track: skip('track', 1),
  media_prev_track: skip('track', -1),
  media_next_fav: skip('favourite', 1),
  media_prev_fav: skip('favourite', -1),
  media_volume_up: nudgeVolume(1),
  media_volume_down: nudgeVolume(-1),
  adjust_volume: command({ volume: z.number().min(0).max(11) }, (car, body) =>
    setVolume(car, body.volume),
  ),
  remote_boombox: command({ sound: z.literal([0, 2000]) }, () => undefined),
  share: sendAddress,
  navigation_request: sendAddress,
  navigation_gps_request: command(
    { ...coordinates, order: z.int().optional() },
    (car, body) =>
      apply(car, {
        destination: { name: 'Dropped pin', point: pointOf(body) },
      }),
  ),
  schedule_software_update: command(
    { offset_sec: z.int().min(0) },
    (car, body) =>
      ['available', 'scheduled'].includes(updateStatus(car.state))
        ? apply(car, { installsAt: car.state.t + body.offset_sec * SECOND })
        : 'no_update_available',
  ),
  cancel_software_update: command({}, car =>
    updateStatus(car.state) === 'scheduled'
      ? apply(car, { installsAt: null })
      : 'no_update_scheduled',
  ),
  set_vehicle_name: command({ vehicle_name: z.string() }, (car, body) =>
    apply(car, { name: body.vehicle_name }),
  ),
};
