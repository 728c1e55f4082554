import { useTranslation } from 'react-i18next';
import type { FigureKey } from '../../analysis/figures';
import type { OpenRecording } from '../../analysis/openRecording';
import { useFormat } from '../../hooks/useFormat';
import type { RecordingKind } from '../../types/recording';
import RangeTile from '../charts/RangeTile';
import { FigureGrid, SectionCard } from '../common';
import { useFigures } from './useFigures';

const ENERGY: Record<RecordingKind, FigureKey[]> = {
  drive: [
    'energyUsed',
    'energyRegen',
    'energyNet',
    'consumption',
    'socStart',
    'socEnd',
  ],
  charge: ['socStart', 'socEnd', 'rangeAdded', 'outsideTemp'],
};
const ROAD: FigureKey[] = ['climb', 'descent', 'outsideTemp', 'odometer'];

const Statistics = ({ recording, stats }: OpenRecording) => {
  const { t } = useTranslation();
  const format = useFormat(recording.vin);
  const getFigure = useFigures(stats, recording.vin);
  return (
    <>
      <SectionCard title={t('detail.sections.energy')}>
        <FigureGrid figures={ENERGY[recording.kind].map(getFigure)} />
        <RangeTile
          label={t('detail.series.power')}
          min={stats.minPowerKw}
          avg={stats.avgPowerKw}
          max={stats.peakPowerKw}
          measure={kw => format.measure('power', kw)}
        />
      </SectionCard>
      {recording.kind === 'drive' && (
        <SectionCard title={t('detail.sections.road')}>
          <RangeTile
            label={t('detail.series.speed')}
            min={stats.minSpeed}
            avg={stats.avgSpeed}
            max={stats.maxSpeed}
            measure={kmh => format.measure('speed', kmh)}
          />
          <FigureGrid figures={ROAD.map(getFigure)} />
        </SectionCard>
      )}
    </>
  );
};

export default Statistics;
