import { useTranslation } from 'react-i18next';
import type { ImportPreview as Preview } from '../../files/import/types';
import { formatZoneName } from '../../utils/zoneSearch';
import { Banner, Button } from '../common';
import CarTotalsCard from './CarTotalsCard';
import FormatHeading from './FormatHeading';
import { useCountValues } from './useCountValues';

interface Props {
  preview: Preview;
  filesLabel: string;
  onConfirm(): void;
  onCancel(): void;
}

const ImportPreview = ({ preview, filesLabel, onConfirm, onCancel }: Props) => {
  const { t } = useTranslation();
  const getCountValues = useCountValues();
  const { format, zone, cars, newCount, existingCount, skipped } = preview;

  return (
    <>
      <FormatHeading
        format={format}
        notes={[
          filesLabel,
          t('imports.preview.rows', getCountValues(preview.rowCount)),
          t('imports.preview.zone', { zone: formatZoneName(zone) }),
        ]}
      />
      {cars.map(car => (
        <CarTotalsCard key={car.vehicle.vin} car={car} zone={zone} />
      ))}
      {newCount + existingCount === 0 && (
        <Banner
          title={t('imports.preview.nothingFound')}
          message={t('imports.preview.nothingFoundNote')}
        />
      )}
      {existingCount > 0 && (
        <Banner
          title={t('imports.preview.existing', getCountValues(existingCount))}
          message={t('imports.preview.existingNote')}
        />
      )}
      {preview.hasEstimatedTimes && newCount > 0 && (
        <Banner
          tone="warning"
          title={t('imports.preview.estimatedTimes')}
          message={t('imports.preview.estimatedTimesNote')}
        />
      )}
      {skipped.map(({ reason, rowCount, explanation }) => (
        <Banner
          key={reason}
          tone="warning"
          title={t('imports.skipped.title', getCountValues(rowCount))}
          message={explanation}
        />
      ))}
      {newCount > 0 && (
        <Button
          label={t('imports.preview.confirm', getCountValues(newCount))}
          onPress={onConfirm}
        />
      )}
      <Button
        variant="outline"
        label={t(newCount > 0 ? 'common.cancel' : 'common.done')}
        onPress={onCancel}
      />
    </>
  );
};

export default ImportPreview;
