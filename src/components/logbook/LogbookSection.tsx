import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LogbookEntry } from '../../analysis/logbook/entries';
import { describeLogbookMethod } from '../../analysis/logbook/labels';
import { isIncomplete } from '../../analysis/logbook/totals';
import type { DayRange } from '../../analysis/reports/period';
import { useFormat } from '../../hooks/useFormat';
import { useLogbook } from '../../hooks/useLogbook';
import { CATEGORIES } from '../../types/logbook';
import { FilterPills, ListScreen, LoadedView, StateCard } from '../common';
import MethodCard from '../reports/MethodCard';
import type { ReportSectionProps } from '../reports/sectionProps';
import EntryDialog from './EntryDialog';
import EntryRow from './EntryRow';
import LogbookTotalsCard from './LogbookTotalsCard';
import RangeSelector from './RangeSelector';

const FILTERS = ['all', 'incomplete', 'unrecorded', ...CATEGORIES] as const;

type Filter = (typeof FILTERS)[number];

function matchesFilter(entry: LogbookEntry, filter: Filter): boolean {
  switch (filter) {
    case 'all':
      return true;
    case 'incomplete':
      return isIncomplete(entry);
    case 'unrecorded':
      return entry.kind === filter;
    default:
      return entry.mark?.category === filter;
  }
}

const LogbookSection = ({ vehicle, ...periodProps }: ReportSectionProps) => {
  const { vin } = vehicle;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat(vin);
  const [customDays, setCustomDays] = useState<DayRange | null>(null);
  const [filter, setFilter] = useState<Filter>('all');
  // The dialog lives here, because saving can filter its row out of the list.
  const [editedEntry, setEditedEntry] = useState<LogbookEntry | null>(null);
  const days = customDays ?? periodProps.period;
  const loaded = useLogbook(vin, days);
  const visibleEntries = (loaded.data ?? [])
    .filter(entry => matchesFilter(entry, filter))
    .reverse();

  const openRecording = (id: string) => {
    setEditedEntry(null);
    navigation.navigate('RecordingDetail', { id });
  };

  const renderSummary = (entries: LogbookEntry[]) => {
    const count = entries.filter(isIncomplete).length;
    return (
      <>
        <LogbookTotalsCard vehicle={vehicle} days={days} entries={entries} />
        <MethodCard paragraphs={describeLogbookMethod(t, format)} />
        <FilterPills
          label={t('logbook.filters.label')}
          options={FILTERS.map(value => ({
            value,
            label: t(`logbook.filters.${value}`, { count }),
          }))}
          value={filter}
          onChange={setFilter}
        />
        {visibleEntries.length === 0 && (
          <StateCard
            icon={filter === 'incomplete' ? 'circle-check' : 'filter'}
            title={t(
              filter === 'incomplete'
                ? 'logbook.noMatch.complete'
                : 'logbook.noMatch.title',
            )}
            action={{
              label: t('logbook.noMatch.showAll'),
              onPress: () => setFilter('all'),
            }}
          />
        )}
      </>
    );
  };

  return (
    <>
      <ListScreen
        data={visibleEntries}
        renderItem={({ item }) => (
          <EntryRow vin={vin} entry={item} onEdit={setEditedEntry} />
        )}
        initialNumToRender={4}
        windowSize={7}
        ListHeaderComponent={
          <>
            <RangeSelector
              {...periodProps}
              customDays={customDays}
              onCustomDaysChange={setCustomDays}
            />
            <LoadedView
              loaded={loaded}
              empty={
                <StateCard
                  icon="book"
                  title={t('logbook.empty.title')}
                  message={t('logbook.empty.message')}
                />
              }
            >
              {renderSummary}
            </LoadedView>
          </>
        }
      />
      {editedEntry && (
        <EntryDialog
          vin={vin}
          entry={editedEntry}
          onOpenRecording={openRecording}
          onClose={() => setEditedEntry(null)}
        />
      )}
    </>
  );
};

export default LogbookSection;
