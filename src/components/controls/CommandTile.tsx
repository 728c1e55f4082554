import { useTranslation } from 'react-i18next';
import { useCommand } from '../../hooks/useCommand';
import { useWording } from '../../hooks/useWording';
import { CountTile } from '../common';
import { markOf, type ControlProps } from './control';

/** Keeps the caption's line, so that no tile moves under the thumb. */
const BLANK = '\u00a0';

const CommandTile = ({ vehicle, command, hue }: ControlProps) => {
  const { t } = useTranslation();
  const wording = useWording();
  const control = useCommand(vehicle, command);
  const { state, status, label } = control;
  const active = !!state && state === command.leadsTo;
  // Of a pair, only the button that brought the state about names it.
  const named = state && (active || !command.leadsTo || state === 'unknown');
  const caption = status ?? (named && t(`controls.states.${state}`));

  return (
    <CountTile
      {...markOf(control, hue)}
      value={wording.label(command, 'short')}
      caption={caption || BLANK}
      aria-label={caption ? `${label}, ${caption}` : label}
      active={active}
      busy={control.busy}
      disabled={control.disabled}
      onPress={() => control.send()}
    />
  );
};

export default CommandTile;
