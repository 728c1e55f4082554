import type { Reading } from '../types/reading';
import type { RecordingKind } from '../types/recording';
import type { Sample } from '../types/sample';

const chargerOf = ({ charging }: Reading): Partial<Sample> => ({
  chargerPowerKw: charging.powerKw,
  chargerVolts: charging.volts,
  chargerAmps: charging.amps,
  chargerPhases: charging.phases,
  current: charging.current,
});

export function sampleOf(reading: Reading, kind: RecordingKind): Sample {
  const { t, battery, charging, climate, drive } = reading;
  return {
    t,
    ...drive.position,
    speedKmh: drive.speedKmh,
    powerKw: drive.powerKw,
    headingDeg: drive.headingDeg,
    odometerKm: drive.odometerKm,
    gear: drive.gear,
    soc: battery.level,
    usableSoc: battery.usableLevel,
    ratedRangeKm: battery.ratedRangeKm,
    insideTempC: climate.insideTempC,
    outsideTempC: climate.outsideTempC,
    energyAddedKwh: charging.energyAddedKwh,
    rangeAddedKm: charging.rangeAddedKm,
    chargingState: charging.state,
    ...(kind === 'charge' && chargerOf(reading)),
  };
}
