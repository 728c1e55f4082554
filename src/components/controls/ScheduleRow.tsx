import { useTranslation } from 'react-i18next';
import type { ScheduleList } from '../../commands/command';
import { schemaOf, type Values } from '../../commands/params';
import { useCommand } from '../../hooks/useCommand';
import { useWording } from '../../hooks/useWording';
import { IconButton, SwitchRow } from '../common';
import { markOf, type RowProps } from './control';
import { useCommandForm } from './useCommandForm';

interface Props extends RowProps {
  list: ScheduleList;
  schedule: Values;
}

const ScheduleRow = ({ vehicle, hue, list, schedule }: Props) => {
  const { t } = useTranslation();
  const wording = useWording();
  const save = useCommand(vehicle, list.save, schedule);
  const remove = useCommand(vehicle, list.remove, schedule);
  const { id, on, days, oneTime, ...times } = save.values;
  const { start, form } = useCommandForm(save, {
    label: t('controls.schedules.remove'),
    onPress: () => remove.send({ id }),
  });
  const label = wording.detail(list.save, times);
  const repeats = wording.detail(list.save, { days, oneTime });
  const latest = remove.phase ? remove : save;

  /** Opens the form if the car's schedule fails validation, as one with no days does. */
  const setEnabled = (enabled: boolean) => {
    const values = { ...save.values, on: enabled };
    const { success } = schemaOf(list.save.params, values).safeParse(values);
    return success ? save.send(values) : start({ id, on: enabled });
  };

  return (
    <>
      <SwitchRow
        {...markOf(latest, hue)}
        label={label}
        note={latest.status ?? repeats}
        value={!!on}
        onChange={setEnabled}
        busy={latest.busy}
        disabled={save.disabled}
        trailing={
          <IconButton
            icon="pen"
            variant="plain"
            label={t('controls.edit', { label })}
            disabled={save.disabled}
            onPress={() => start({ id, on })}
          />
        }
      />
      {form}
    </>
  );
};

export default ScheduleRow;
