import { useTranslation } from 'react-i18next';
import { useCommand } from '../../hooks/useCommand';
import { useWording } from '../../hooks/useWording';
import { SettingsRow } from '../common';
import { markOf, type ControlProps } from './control';
import { useCommandForm } from './useCommandForm';

const CommandButtonRow = ({ vehicle, command, hue }: ControlProps) => {
  const { t } = useTranslation();
  const wording = useWording();
  const control = useCommand(vehicle, command);
  const { start, form } = useCommandForm(control);
  const present = control.state
    ? t(`controls.states.${control.state}`)
    : wording.detail(command, control.values);

  return (
    <>
      <SettingsRow
        {...markOf(control, hue)}
        label={control.label}
        note={control.status ?? present}
        busy={control.busy}
        disabled={control.disabled}
        onPress={() => start()}
      />
      {form}
    </>
  );
};

export default CommandButtonRow;
