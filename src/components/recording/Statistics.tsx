import { useTranslation } from 'react-i18next';
import type { FigureKey } from '../../analysis/figures';
import type { OpenRecording } from '../../analysis/openRecording';
import { useFormat } from '../../hooks/useFormat';
import type { RecordingKind } from '../../types/recording';
import RangeTile from '../charts/RangeTile';
import { SectionCard } from '../common';
import FigureGrid from './FigureGrid';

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

const Statistics = (open: OpenRecording) => {
  const { stats, recording } = open;
  const { t } = useTranslation();
  const format = useFormat(recording.vin);
  return (
    <>
      <SectionCard title={t('detail.sections.energy')}>
        <FigureGrid {...open} keys={ENERGY[recording.kind]} />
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
          <FigureGrid {...open} keys={ROAD} />
        </SectionCard>
      )}
    </>
  );
};

export default Statistics;
