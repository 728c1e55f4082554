import { useTranslation } from 'react-i18next';
import type { OpenRecording } from '../../analysis/openRecording';
import { useFormat } from '../../hooks/useFormat';
import { Banner, SectionCard } from '../common';
import RecordingAnnotations from '../places/RecordingAnnotations';
import PositionMap from '../route/PositionMap';
import Charts from './Charts';
import HeadCard from './HeadCard';
import NothingToShow from './NothingToShow';
import Provenance from './Provenance';
import RouteCard from './RouteCard';
import Statistics from './Statistics';

const RecordingDetail = ({ open }: { open: OpenRecording }) => {
  const { kind, status, vin } = open.recording;
  const { durationS, gapS, startPosition } = open.stats;
  const { t } = useTranslation();
  const format = useFormat(vin);
  return (
    <>
      <HeadCard {...open} />
      {status === 'failed' && (
        <Banner
          tone="warning"
          title={t('detail.failed.title')}
          message={t('detail.failed.message')}
        />
      )}
      {gapS > 0 && (
        <Banner
          icon="signal"
          title={t('detail.gap.title', { duration: format.duration(gapS) })}
          message={t(`detail.gap.${kind}`)}
        />
      )}
      {!!durationS && kind === 'drive' && <RouteCard {...open} />}
      <RecordingAnnotations recording={open.recording} />
      {durationS ? (
        <>
          <Statistics {...open} />
          <Charts open={open} />
        </>
      ) : (
        <NothingToShow {...open} />
      )}
      {(kind === 'charge' || !durationS) && startPosition && (
        <SectionCard title={t('detail.sections.place')}>
          <PositionMap position={startPosition} vin={vin} />
        </SectionCard>
      )}
      <Provenance recording={open.recording} />
    </>
  );
};

export default RecordingDetail;
