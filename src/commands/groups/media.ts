import { command, either, type Command, type Group } from '../command';

const button = (id: Command['id'], icon: Command['icon'], name: string) =>
  command({ id, icon, name });

const playback: Command = {
  ...button('playback', 'play', 'media_toggle_playback'),
  state: reading => either(reading.media.playing, 'playing', 'paused'),
};

const volume = command({
  id: 'volume',
  icon: 'volume-high',
  // The car's scale ends just above 10, but its signed form refuses more.
  params: { level: { kind: 'range', limits: () => ({ min: 0, max: 10 }) } },
  applies: reading => reading?.media.volume !== undefined,
  present: reading => ({ level: reading.media.volume }),
  name: 'adjust_volume',
  body: ({ level }) => ({ volume: level }),
});

const destination = command({
  id: 'destination',
  icon: 'location-arrow',
  params: { address: { kind: 'text', maxLength: 500 } },
  applies: reading => reading?.equipment.navigation !== false,
  name: 'navigation_request',
  body: ({ address }, { locale, now }) => ({
    type: 'share_ext_content_raw',
    value: { 'android.intent.extra.TEXT': address },
    locale,
    timestamp_ms: now,
  }),
});

export const media: Group = {
  id: 'media',
  icon: 'music',
  headline: (reading, t) =>
    reading?.media.playing && reading.media.title
      ? t('controls.headlines.playing', { title: reading.media.title })
      : t('controls.headlines.media'),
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
    [
      button('volumeDown', 'volume-low', 'media_volume_down'),
      button('volumeUp', 'volume-high', 'media_volume_up'),
    ],
    volume,
  ],
};
