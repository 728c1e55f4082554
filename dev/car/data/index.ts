import type { Groups } from '../feed';
import type { Gauges } from '../gauges';
import { has, type Car } from '../state';
import { chargeState } from './chargeState';
import { climateState } from './climateState';
import { GUI_SETTINGS, vehicleConfig } from './configuration';
import { driveState } from './driveState';
import { gaugeGroups } from './gaugeGroups';
import { vehicleState } from './vehicleState';

const alphabetical = (group: object) =>
  Object.fromEntries(
    Object.entries(group).sort(([a], [b]) => (a < b ? -1 : 1)),
  );

/** Everything that a simulated car tells. A field that is undefined is left out. */
export function vehicleData(car: Car, gauges: Gauges): Groups {
  const moving: Groups = gaugeGroups(gauges);
  const groups = {
    charge_state: chargeState(car),
    climate_state: climateState(car),
    drive_state: driveState(car),
    gui_settings: GUI_SETTINGS,
    vehicle_config: vehicleConfig(car),
    vehicle_state: vehicleState(car),
    ...(has(car, 'scheduleLists') && {
      charge_schedule_data: { charge_schedules: car.state.chargeSchedules },
      preconditioning_schedule_data: {
        precondition_schedules: car.state.preconditionSchedules,
      },
    }),
  };
  return Object.fromEntries(
    Object.entries(groups).map(([name, group]) => [
      name,
      alphabetical({ ...group, ...moving[name], timestamp: gauges.t_ms }),
    ]),
  );
}
