import { useTranslation } from 'react-i18next';
import { getStartTime, type OpenRecording } from '../../analysis/openRecording';
import { useFormat } from '../../hooks/useFormat';
import { usePlaceTitle } from '../../hooks/usePlaces';
import { Banner, ListCard } from '../common';
import { KIND_LOOKS } from '../recordings/kinds';
import RowFigures from '../recordings/RowFigures';
import { useCarName } from '../recordings/useCarName';

/** Identifies the recording that will be exported. */
const ExportSummary = ({ recording, stats }: OpenRecording) => {
  const { vin, kind, zone } = recording;
  const { t } = useTranslation();
  const format = useFormat(vin);
  const carName = useCarName(vin);
  const placeTitle = usePlaceTitle(recording);
  const start = format.dateTime(getStartTime({ recording, stats }), zone);
  return (
    <>
      <ListCard
        {...KIND_LOOKS[kind]}
        title={placeTitle ?? t(`common.kinds.${kind}`)}
        subtitle={`${carName} · ${start}`}
      >
        <RowFigures recording={{ ...recording, stats }} />
      </ListCard>
      {recording.endedAt === null && (
        <Banner
          title={t('exports.running.title')}
          message={t('exports.running.message')}
        />
      )}
    </>
  );
};

export default ExportSummary;
