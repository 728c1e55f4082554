import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPriceRange } from '../../analysis/cost/labels';
import { useFormat } from '../../hooks/useFormat';
import { useLoaded } from '../../hooks/useLoaded';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import type { Tariff } from '../../types/places';
import { Footnote, Pill, SettingsRow } from '../common';
import TariffDialog from './TariffDialog';

interface Props {
  tariffs: Tariff[];
  onChange(tariffs: Tariff[]): void;
}

const TariffList = ({ tariffs, onChange }: Props) => {
  const { t } = useTranslation();
  const format = useFormat();
  const money = useMoneyFormat();
  const today = useToday();
  const firstRecordingDay = useLoaded(
    useServices().database.tariffs.getFirstRecordingDay,
  ).data;
  // An index past the last tariff adds a new one.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const isEmpty = tariffs.length === 0;
  const otherTariffs = tariffs.filter((_, index) => index !== editedIndex);

  const applyTariffs = (changed: Tariff[]) => {
    onChange(
      [...changed].sort(
        (a, b) => Date.parse(a.fromDay) - Date.parse(b.fromDay),
      ),
    );
    setEditedIndex(null);
  };

  return (
    <>
      {isEmpty && <Footnote>{t('cost.tariff.none')}</Footnote>}
      {tariffs.map(({ fromDay, rates }, index) => (
        <SettingsRow
          key={fromDay}
          icon={rates.length > 1 ? 'clock' : 'tag'}
          hue="sky"
          label={formatPriceRange(t, money, rates)}
          note={t('cost.tariff.from', { day: format.day(fromDay) })}
          onPress={() => setEditedIndex(index)}
        />
      ))}
      <Pill
        icon="plus"
        label={t(isEmpty ? 'cost.tariff.add' : 'cost.tariff.addLater')}
        onPress={() => setEditedIndex(tariffs.length)}
      />
      {editedIndex !== null && (
        <TariffDialog
          tariff={tariffs[editedIndex]}
          defaultDay={(isEmpty && firstRecordingDay) || today}
          usedDays={otherTariffs.map(({ fromDay }) => fromDay)}
          onSave={tariff => applyTariffs([...otherTariffs, tariff])}
          onRemove={() => applyTariffs(otherTariffs)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
};

export default TariffList;
