import { useTranslation } from 'react-i18next';
import type { ScheduleList } from '../../commands/command';
import { useCommand } from '../../hooks/useCommand';
import { SettingsRow } from '../common';
import type { RowProps } from './control';
import ScheduleRow from './ScheduleRow';
import { useCommandForm } from './useCommandForm';

const Schedules = (props: RowProps & { list: ScheduleList }) => {
  const { vehicle, hue, list } = props;
  const { t } = useTranslation();
  const add = useCommand(vehicle, list.save);
  const { start, form } = useCommandForm(add);

  return (
    <>
      {add.reading?.schedules[list.list]?.map(schedule => (
        <ScheduleRow
          key={schedule.id}
          {...props}
          schedule={list.valuesOf(schedule)}
        />
      ))}
      <SettingsRow
        icon="plus"
        hue={hue}
        label={t(`controls.schedules.add.${list.list}`)}
        note={add.status ?? t('controls.schedules.place')}
        busy={add.busy}
        disabled={add.disabled}
        onPress={() => start({ on: true })}
      />
      {form}
    </>
  );
};

export default Schedules;
