import type { Reading } from '../../types/reading';
import { call, command, either, type Command, type Group } from '../command';

const button = (id: Command['id'], icon: Command['icon'], name: string) =>
  command({ id, icon, request: () => call(name) });

const reportsVolume = (reading?: Reading) =>
  reading?.media.volume !== undefined;

const playback: Command = {
  ...button('playback', 'play', 'media_toggle_playback'),
  state: reading => either(reading.media.playing, 'playing', 'paused'),
};

const volume = command({
  id: 'volume',
  icon: 'volume-high',
  // The car's scale ends just above 10, but its signed form refuses more.
  params: { level: { kind: 'range', limits: () => ({ min: 0, max: 10 }) } },
  applies: reportsVolume,
  present: reading => ({ level: reading.media.volume }),
  request: ({ level }) => call('adjust_volume', { volume: level }),
});

/** Older cars only step the volume. */
const volumeSteps = [
  button('volumeDown', 'volume-low', 'media_volume_down'),
  button('volumeUp', 'volume-high', 'media_volume_up'),
].map((step): Command => ({ ...step, applies: car => !reportsVolume(car) }));

const destination = command({
  id: 'destination',
  icon: 'location-arrow',
  params: { address: { kind: 'text', maxLength: 500 } },
  applies: reading => reading?.equipment.navigation !== false,
  request: ({ address }, { ownerApi, locale, now }) =>
    call(ownerApi ? 'share' : 'navigation_request', {
      type: 'share_ext_content_raw',
      value: { 'android.intent.extra.TEXT': address },
      locale,
      timestamp_ms: now,
    }),
});

export const media: Group = {
  id: 'media',
  icon: 'music',
  rows: [
    destination,
    [
      button('previousTrack', 'backward-step', 'media_prev_track'),
      playback,
      button('nextTrack', 'forward-step', 'media_next_track'),
    ],
    [
      button('previousFavourite', 'backward', 'media_prev_fav'),
      button('nextFavourite', 'forward', 'media_next_fav'),
    ],
    volume,
    volumeSteps,
  ],
};
