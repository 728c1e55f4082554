import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordingFilter } from '../../database/recordings';
import { useRecordingPages } from '../../hooks/useRecordingPages';
import { useToday } from '../../hooks/useToday';
import type { Recording } from '../../types/recording';
import { dayOf } from '../../utils/zone';
import { ListScreen, LoadedView, Spinner, StateCard } from '../common';
import DayHeading from './DayHeading';
import RecordingFilters from './RecordingFilters';
import RecordingRow from './RecordingRow';

/** One that still runs has a card of its own. */
const hasEnded = ({ status }: Recording) =>
  status === 'completed' || status === 'failed';

interface Props {
  initialFilter: RecordingFilter;
  onOpen(id: string): void;
  /** Drawn above the list, and scrolls with it. */
  children?: ReactNode;
}

const RecordingList = ({ initialFilter, onOpen, children }: Props) => {
  const { t } = useTranslation();
  const today = useToday();
  const [filter, setFilter] = useState(initialFilter);
  const pages = useRecordingPages(filter);
  const rows = pages.data?.filter(hasEnded) ?? [];
  const days = rows.map(({ startedAt, zone }) => dayOf(startedAt, zone));
  const hasRunningRecording = rows.length < (pages.data?.length ?? 0);

  const empty = pages.allHidden ? (
    <StateCard
      icon="filter"
      title={t('recordings.list.noMatch')}
      message={t('recordings.list.noMatchHelp')}
      action={{
        label: t('recordings.list.showAll'),
        onPress: () => setFilter({}),
      }}
    />
  ) : (
    <StateCard
      icon="route"
      title={t(
        hasRunningRecording
          ? 'recordings.list.noneFinished'
          : 'recordings.list.empty',
      )}
      message={t('recordings.list.emptyHelp')}
    />
  );

  return (
    <ListScreen
      data={rows}
      keyExtractor={recording => recording.id}
      renderItem={({ item, index }) => (
        <>
          {days[index] !== days[index - 1] && (
            <DayHeading day={dayOf(item.startedAt, item.zone)} today={today} />
          )}
          <RecordingRow recording={item} onOpen={onOpen} />
        </>
      )}
      initialNumToRender={6}
      windowSize={7}
      onEndReached={pages.loadMore}
      ListHeaderComponent={
        <>
          {children}
          <RecordingFilters filter={filter} onChange={setFilter} />
        </>
      }
      ListFooterComponent={
        <LoadedView
          loaded={pages}
          isEmpty={() => rows.length === 0}
          empty={empty}
        >
          {() => !pages.complete && <Spinner />}
        </LoadedView>
      }
    />
  );
};

export default RecordingList;
