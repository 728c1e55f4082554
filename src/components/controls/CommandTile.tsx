import { useTranslation } from 'react-i18next';
import type { StateWord } from '../../commands/command';
import { useCommand, type Control } from '../../hooks/useCommand';
import { useWording } from '../../hooks/useWording';
import { CountTile } from '../common';
import { markOf, type ControlProps } from './control';

/** Keeps the caption's line, so that no tile moves under the thumb. */
const BLANK = '\u00a0';

interface TileState {
  /** Undefined if the tile shows no state. */
  state?: StateWord;
  active: boolean;
}

function getToggleState({ values: { on } }: Control): TileState {
  if (on === undefined) {
    return { state: 'unknown', active: false };
  }
  return { state: on ? 'on' : 'off', active: Boolean(on) };
}

/** In a pair of buttons, only the one whose `leadsTo` matches shows the state. */
function getButtonState({ command: { leadsTo }, state }: Control): TileState {
  const active = state !== undefined && state === leadsTo;
  const showsState = active || !leadsTo || state === 'unknown';
  return { state: showsState ? state : undefined, active };
}

/** A button or, for a command with an `on` parameter, a toggle. */
const CommandTile = ({ vehicle, command, hue }: ControlProps) => {
  const { t } = useTranslation();
  const wording = useWording();
  const control = useCommand(vehicle, command);
  const { status, label, values } = control;
  const isToggle = command.params?.on !== undefined;
  const { state, active } = isToggle
    ? getToggleState(control)
    : getButtonState(control);
  const caption = status ?? (state && t(`controls.states.${state}`));

  return (
    <CountTile
      {...markOf(control, hue)}
      value={wording.label(command, 'short')}
      caption={caption ?? BLANK}
      aria-label={caption ? `${label}, ${caption}` : label}
      active={active}
      busy={control.busy}
      disabled={control.disabled}
      onPress={() => control.send(isToggle ? { on: !values.on } : {})}
    />
  );
};

export default CommandTile;
