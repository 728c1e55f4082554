import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { countValues } from '../../analysis/rawData/rows';
import { useFormat } from '../../hooks/useFormat';
import { NO_FILTER, useRawTree } from '../../hooks/useRawTree';
import {
  AgeLine,
  IconButton,
  ListScreen,
  Pill,
  Row,
  SearchPill,
  Stack,
  StateCard,
  Text,
} from '../common';
import HandOver from './HandOver';
import TreeRow from './TreeRow';

interface Props {
  /** Stands above everything else. */
  header: ReactNode;
  reply?: { raw: string; takenAt: number };
  /** The text of the reply before, where one is kept. */
  previous?: string;
  fileName: string;
  /** Shown while there is no reply. */
  placeholder: ReactElement;
  refresh: { run(): unknown; busy: boolean };
}

const ReplyBrowser = ({
  header,
  reply,
  previous,
  fileName,
  placeholder,
  refresh,
}: Props) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { shown, rows, filter, changeFilter, toggle } = useRawTree(
    reply?.raw,
    previous,
  );

  const tools = reply && (
    <Stack gap="xs">
      <SearchPill
        label={t('rawData.search')}
        value={filter.query}
        onChange={query => changeFilter({ query })}
      />
      <Row wrap>
        {previous !== undefined && (
          <Pill
            label={t('rawData.changed')}
            aria-label={t('rawData.changedSince')}
            icon="code-compare"
            selected={filter.changedOnly}
            onPress={() => changeFilter({ changedOnly: !filter.changedOnly })}
          />
        )}
        <HandOver text={reply.raw} fileName={fileName} />
      </Row>
      <Row spread>
        <Stack gap="xs" style={styles.facts}>
          <Text variant="pill" aria-live="polite">
            {`${t('rawData.values', { count: countValues(shown) })} · ${format.dateTime(reply.takenAt)}`}
          </Text>
          <AgeLine at={reply.takenAt} />
        </Stack>
        <IconButton
          icon="rotate"
          label={t('common.refresh')}
          busy={refresh.busy}
          onPress={refresh.run}
        />
      </Row>
    </Stack>
  );

  const noMatch = (
    <StateCard
      icon="magnifying-glass"
      title={t(filter.query ? 'rawData.noMatch' : 'rawData.noChange')}
      action={{
        label: t('rawData.showAll'),
        onPress: () => changeFilter(NO_FILTER),
      }}
    />
  );

  return (
    <ListScreen
      data={rows}
      keyExtractor={row => row.node.path}
      renderItem={({ item, index }) => (
        <TreeRow {...item} last={!rows[index + 1]?.depth} onToggle={toggle} />
      )}
      ItemSeparatorComponent={null}
      ListHeaderComponent={
        <Stack>
          {header}
          {tools}
        </Stack>
      }
      ListEmptyComponent={reply ? noMatch : placeholder}
      initialNumToRender={14}
      windowSize={7}
      onRefresh={refresh.run}
    />
  );
};

export default ReplyBrowser;

const styles = StyleSheet.create({
  facts: { flex: 1, paddingLeft: 4 },
});
