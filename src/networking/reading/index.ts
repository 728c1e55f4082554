import type { Reading } from '../../types/reading';
import { CarError } from '../../utils/carError';
import { parseFields } from '../fields';
import { climate, display, parseMedia } from './cabin';
import { battery, charging, schedules } from './charge';
import { drive, parseActiveRoute } from './drive';
import {
  body,
  openers,
  parseEquipment,
  parseSecurity,
  software,
  tyres,
} from './vehicle';

/** Makes a `vehicle_data` reply metric. Throws only if it holds no data at all. */
export function parseReading(raw: string, receivedAt: number): Reading {
  const data = parseFields(raw).group('response');
  const motion = data.group('drive_state');
  const charge = data.group('charge_state');
  const state = data.group('vehicle_state');
  const cabin = data.group('climate_state');
  const config = data.group('vehicle_config');

  const live = [motion, charge, state, cabin];
  if (!live.some(group => group.exists)) {
    throw new CarError('badReply');
  }
  return {
    t: live.map(group => group.number('timestamp')).find(Boolean) ?? receivedAt,
    name: state.text('vehicle_name') ?? data.text('display_name'),
    battery: battery(charge),
    charging: charging(charge),
    schedules: schedules(charge, data),
    climate: climate(cabin),
    body: body(state, config),
    security: parseSecurity(state),
    drive: drive(motion, state),
    route: parseActiveRoute(motion),
    tyres: tyres(state),
    software: software(state),
    media: parseMedia(state),
    openers: openers(state),
    equipment: parseEquipment(config, state, cabin),
    display: display(data.group('gui_settings')),
  };
}
