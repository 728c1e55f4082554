import type { Maybe } from '../../src/types/common';
import type { Sample } from '../../src/types/sample';
import { isKnown } from '../../src/utils/numbers';
import { KM_PER_MILE } from '../../src/utils/units';
import { frameOf, gaugesOf } from '../car/gauges';
import type { Car } from '../car/state';

const km = (miles: Maybe<number>) =>
  isKnown(miles) ? miles * KM_PER_MILE : undefined;

/** What the app stores of a poll, made without the wire in between. */
export function polledSample(car: Car): Sample {
  const gauges = gaugesOf(car);
  const { gear, cable, chargingState } = car.state;
  return {
    t: gauges.t_ms,
    lat: gauges.lat,
    lon: gauges.lon,
    speedKmh: km(gauges.speed_mph),
    powerKw: gauges.power_kw,
    soc: gauges.soc,
    usableSoc: gauges.usable_soc,
    headingDeg: gauges.heading,
    odometerKm: km(gauges.odometer_mi),
    gear: gear === 'D' ? gear : undefined,
    insideTempC: gauges.inside_temp_c,
    outsideTempC: gauges.outside_temp_c,
    ratedRangeKm: km(gauges.battery_range_mi),
    energyAddedKwh: gauges.charge_energy_added_kwh,
    rangeAddedKm: km(gauges.charge_miles_added_rated),
    ...(cable && {
      chargingState,
      chargerPowerKw: gauges.charger_power_kw,
      chargerVolts: gauges.charger_volts,
      chargerAmps: gauges.charger_amps,
      chargerPhases: gauges.charger_phases ?? undefined,
      current: cable,
    }),
  };
}

/** What the app stores of a stream frame. */
export function streamedSample(car: Car): Sample {
  const frame = frameOf(gaugesOf(car));
  const { t, gear } = car.state;
  return {
    t,
    coarse: true,
    lat: frame.est_lat,
    lon: frame.est_lng,
    speedKmh: km(frame.speed),
    powerKw: frame.power,
    soc: frame.soc,
    elevationM: frame.elevation,
    headingDeg: frame.est_heading,
    odometerKm: km(frame.odometer),
    gear: gear === 'D' ? gear : undefined,
    ratedRangeKm: km(frame.range),
  };
}
