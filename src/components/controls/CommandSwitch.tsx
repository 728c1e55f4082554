import { useTranslation } from 'react-i18next';
import { useCommand } from '../../hooks/useCommand';
import { useWording } from '../../hooks/useWording';
import { IconButton, Pill, Row, StatusRow, SwitchRow } from '../common';
import { markOf, type ControlProps } from './control';
import { useCommandForm } from './useCommandForm';

const CommandSwitch = ({ vehicle, command, hue }: ControlProps) => {
  const { t } = useTranslation();
  const wording = useWording();
  const control = useCommand(vehicle, command);
  const { start, form } = useCommandForm(control);
  const { label, status, busy, disabled } = control;
  const { on, ...settings } = control.values;
  const detail = on ? wording.detail(command, settings) : '';
  const row = { ...markOf(control, hue), label };

  // A switch would pass an unknown state off as "off".
  const choices = (['off', 'on'] as const).map(choice => (
    <Pill
      key={choice}
      label={t(`common.${choice}`)}
      aria-label={`${label}, ${t(`common.${choice}`)}`}
      disabled={disabled || busy}
      onPress={() => start({ on: choice === 'on' })}
    />
  ));
  const edit = !!detail && (
    <IconButton
      icon="pen"
      variant="plain"
      label={t('controls.edit', { label })}
      disabled={disabled}
      onPress={() => start({ on })}
    />
  );

  return (
    <>
      {command.present && typeof on === 'boolean' ? (
        <SwitchRow
          {...row}
          note={status ?? (detail || t(on ? 'common.on' : 'common.off'))}
          value={on}
          onChange={next => start({ on: next })}
          trailing={edit}
          busy={busy}
          disabled={disabled}
        />
      ) : (
        <StatusRow
          {...row}
          note={status ?? t('controls.states.unknown')}
          trailing={<Row gap="xs">{choices}</Row>}
        />
      )}
      {form}
    </>
  );
};

export default CommandSwitch;
