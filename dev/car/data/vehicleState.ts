import { SECOND } from '../../../src/utils/clock';
import { round } from '../../../src/utils/numbers';
import { isAtGarage } from '../commands/body';
import { STATIONS, TRACKS, VOLUME } from '../commands/screen';
import { SPEED_LIMIT_MPH } from '../commands/security';
import { INSTALL_MS, installedShare, updateStatus } from '../software';
import { has, type Car, type CarState } from '../state';

const RECOMMENDED_BAR = 2.9;

function closures(state: CarState) {
  const door = Number(state.doorsOpen);
  const window = Number(state.windowsOpen);
  return {
    df: door,
    dr: door,
    pf: door,
    pr: door,
    // Anything but 0 is open, and cars do send other numbers than 1.
    ft: state.frontTrunkOpen ? 16 : 0,
    rt: state.rearTrunkOpen ? 32 : 0,
    fd_window: window,
    fp_window: window,
    rd_window: window,
    rp_window: window,
    locked: state.locked,
  };
}

const tyres = ({ tyresBar, t }: CarState) => ({
  tpms_rcp_front_value: RECOMMENDED_BAR,
  tpms_rcp_rear_value: RECOMMENDED_BAR,
  ...Object.fromEntries(
    ['fl', 'fr', 'rl', 'rr'].flatMap((corner, index) => {
      const bar = tyresBar[index] ?? null;
      const share = (bar ?? RECOMMENDED_BAR) / RECOMMENDED_BAR;
      return [
        [`tpms_pressure_${corner}`, bar],
        [`tpms_soft_warning_${corner}`, share < 0.85],
        [`tpms_hard_warning_${corner}`, share < 0.7],
        [`tpms_last_seen_pressure_time_${corner}`, Math.floor(t / SECOND)],
      ];
    }),
  ),
});

const mediaInfo = (state: CarState) => ({
  audio_volume: round(state.volume, 4),
  audio_volume_increment: round(VOLUME.step, 6),
  audio_volume_max: round(VOLUME.max, 6),
  media_playback_status: state.playing ? 'Playing' : 'Paused',
  now_playing_artist: 'The Kilowatts',
  now_playing_source: 'Radio',
  now_playing_station: STATIONS.at(state.favourite % STATIONS.length),
  now_playing_title: TRACKS.at(state.track % TRACKS.length),
});

const softwareUpdate = (state: CarState) => ({
  download_perc: state.update ? 100 : 0,
  expected_duration_sec: INSTALL_MS / SECOND,
  install_perc: Math.max(1, round(installedShare(state) * 100)),
  scheduled_time_ms: state.installsAt ?? undefined,
  status: updateStatus(state),
  version: state.update ?? ' ',
});

export function vehicleState(car: Car) {
  const { state } = car;
  return {
    api_version: 78,
    calendar_supported: true,
    car_version: `${state.firmware} 5d1c07be94a2`,
    center_display_state: state.gear === 'D' ? 4 : 0,
    is_user_present: state.gear === 'D',
    media_info: mediaInfo(state),
    media_state: { remote_control_enabled: true },
    notifications_supported: true,
    remote_start: state.t < state.keylessUntil,
    remote_start_enabled: true,
    remote_start_supported: true,
    sentry_mode: state.sentry,
    sentry_mode_available: true,
    service_mode: false,
    software_update: softwareUpdate(state),
    speed_limit_mode: {
      active: state.speedLimit,
      current_limit_mph: state.speedLimitMph,
      max_limit_mph: SPEED_LIMIT_MPH.max,
      min_limit_mph: SPEED_LIMIT_MPH.min,
      pin_code_set: state.speedLimitPin !== null,
    },
    valet_mode: state.valet,
    valet_pin_needed: state.valetPin === null,
    vehicle_name: state.name,
    ...closures(state),
    ...tyres(state),
    ...(has(car, 'opener') && {
      homelink_device_count: 1,
      homelink_nearby: isAtGarage(car),
    }),
    ...(has(car, 'sunroof') && {
      sun_roof_percent_open: state.sunroofOpen ? 15 : 0,
      sun_roof_state: state.sunroofOpen ? 'vent' : 'closed',
    }),
  };
}
