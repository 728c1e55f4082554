import { useTranslation } from 'react-i18next';
import {
  ListScreen,
  LoadedView,
  StateCard,
  Text,
} from '../../../components/common';
import LogRow from '../../../components/controls/LogRow';
import {
  withActiveCar,
  type CarProps,
} from '../../../components/frame/withActiveCar';
import { LOG_ENTRIES_SHOWN, useCommandLog } from '../../../hooks/useCommandLog';

const CommandLogScreen = ({ vehicle }: CarProps) => {
  const { t } = useTranslation();
  const log = useCommandLog(vehicle.vin);

  const empty = (
    <StateCard
      icon="clock-rotate-left"
      title={t('controls.log.empty.title')}
      message={t('controls.log.empty.message')}
    />
  );
  const cutOff = (
    <Text variant="label" color="muted" center>
      {t('controls.log.latestOnly', { entries: LOG_ENTRIES_SHOWN })}
    </Text>
  );

  return (
    <ListScreen
      data={log.data}
      renderItem={({ item }) => <LogRow entry={item} />}
      ListEmptyComponent={
        <LoadedView loaded={log} empty={empty}>
          {() => null}
        </LoadedView>
      }
      ListFooterComponent={
        log.data?.length === LOG_ENTRIES_SHOWN ? cutOff : null
      }
    />
  );
};

export default withActiveCar(CommandLogScreen);
