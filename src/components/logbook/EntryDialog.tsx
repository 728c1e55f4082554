import { useTranslation } from 'react-i18next';
import {
  getPossibleDays,
  type LogbookEntry,
} from '../../analysis/logbook/entries';
import {
  formatEntrySubtitle,
  formatEntryTitle,
  formatOdometerRange,
} from '../../analysis/logbook/labels';
import type { MarkValues } from '../../analysis/logbook/markForm';
import { getPlacePair } from '../../analysis/places/findPlace';
import { formatPlacePair } from '../../analysis/places/labels';
import { useFormat } from '../../hooks/useFormat';
import { useMarkActions } from '../../hooks/useMarkActions';
import { usePlaces } from '../../hooks/usePlaces';
import { useServices } from '../../hooks/useServices';
import MarkDialog from './MarkDialog';

interface Props {
  vin: string;
  entry: LogbookEntry;
  onOpenRecording?(recordingId: string): void;
  onClose(): void;
}

const EntryDialog = ({ vin, entry, onOpenRecording, onClose }: Props) => {
  const { kind, recordingId, start, end, mark } = entry;
  const { t } = useTranslation();
  const { database, clock } = useServices();
  const format = useFormat(vin);
  const places = usePlaces();
  const { saveMark, removeMark } = useMarkActions(vin, entry);
  const pair = kind === 'drive' ? getPlacePair(start.place, end.place) : null;
  const possibleDays = getPossibleDays(entry);
  const isDayEditable =
    kind === 'unrecorded' && possibleDays.from !== possibleDays.to;
  const range = formatOdometerRange(
    t,
    format,
    start.odometerKm,
    end.odometerKm,
  );

  const saveValues = async ({
    category,
    purpose,
    day,
    isDefault,
  }: MarkValues) => {
    await saveMark({ category, purpose, day });
    if (pair && isDefault) {
      await database.routeMarks.save({
        ...pair,
        category,
        purpose,
        markedAt: clock.now(),
      });
    }
  };

  return (
    <MarkDialog
      title={formatEntryTitle(t, entry)}
      message={`${formatEntrySubtitle(t, format, entry)}\n${t('logbook.totals.odometer', { range })}`}
      mark={mark}
      dayField={isDayEditable ? { day: entry.day, possibleDays } : undefined}
      pairLabel={pair ? formatPlacePair(t, pair, places) : undefined}
      removal={
        mark?.source === 'own'
          ? { label: t('logbook.form.remove'), onRemove: removeMark }
          : undefined
      }
      onOpenRecording={
        recordingId && onOpenRecording
          ? () => onOpenRecording(recordingId)
          : undefined
      }
      onSave={saveValues}
      onClose={onClose}
    />
  );
};

export default EntryDialog;
