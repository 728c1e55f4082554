import { useTranslation } from 'react-i18next';
import { useCommand } from '../../hooks/useCommand';
import { useWording } from '../../hooks/useWording';
import { CountTile } from '../common';
import { markOf, type ControlProps } from './control';

interface Props extends ControlProps {
  chosen: boolean;
  onChoose(): void;
}

const SeatTile = ({ vehicle, command, hue, chosen, onChoose }: Props) => {
  const { t } = useTranslation();
  const wording = useWording();
  const control = useCommand(vehicle, command);
  const on = (control.values.level ?? 'off') !== 'off';
  const caption =
    wording.detail(command, control.values) || t('controls.states.unknown');

  return (
    <CountTile
      {...markOf(
        control,
        on || chosen ? hue : 'grey',
        on ? command.icon : 'chair',
      )}
      value={wording.label(command, 'short')}
      caption={caption}
      role="radio"
      aria-label={`${control.label}, ${caption}`}
      aria-checked={chosen}
      active={chosen}
      busy={control.busy}
      onPress={onChoose}
    />
  );
};

export default SeatTile;
