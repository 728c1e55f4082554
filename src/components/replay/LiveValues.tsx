import type { OpenRecording } from '../../analysis/openRecording';
import { useFormat } from '../../hooks/useFormat';
import { TileGrid } from '../common';
import LiveTile, { type LiveField } from './LiveTile';
import type { ReplayProps } from './replayProps';

const LARGE_FIELDS = {
  drive: ['speedKmh', 'powerKw'],
  charge: ['chargerPowerKw', 'ratedRangeKm'],
} as const;

function selectSmallFields({ recording, stats }: OpenRecording): LiveField[] {
  if (recording.kind === 'drive') {
    // Only the stream reports elevation.
    const hasElevation = stats.climbM !== null;
    return [
      'soc',
      hasElevation ? 'elevationM' : 'ratedRangeKm',
      'outsideTempC',
    ];
  }
  // Volts and amps are those of the on-board charger, which DC bypasses.
  return stats.current === 'DC'
    ? ['insideTempC', 'outsideTempC']
    : ['chargerVolts', 'chargerAmps', 'outsideTempC'];
}

/** The car's values at the playhead. */
const LiveValues = ({ open, store }: ReplayProps) => {
  const { recording, stats } = open;
  const format = useFormat(recording.vin);
  const ranges = {
    speedKmh: { max: stats.maxSpeed },
    powerKw: { min: stats.minPowerKw, max: stats.peakPowerKw },
    chargerPowerKw: { max: stats.peakPowerKw },
    ratedRangeKm: { max: stats.rangeEndKm },
  };
  return (
    <>
      <TileGrid>
        {LARGE_FIELDS[recording.kind].map(field => (
          <LiveTile
            key={field}
            {...{ field, store, format }}
            range={ranges[field]}
          />
        ))}
      </TileGrid>
      <TileGrid columns={3}>
        {selectSmallFields(open).map(field => (
          <LiveTile key={field} {...{ field, store, format }} />
        ))}
      </TileGrid>
    </>
  );
};

export default LiveValues;
