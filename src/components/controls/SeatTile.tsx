import { useTranslation } from 'react-i18next';
import { SEAT_LEVELS } from '../../commands/groups/seats';
import { useCommand } from '../../hooks/useCommand';
import { useWording } from '../../hooks/useWording';
import { CountTile } from '../common';
import { markOf, type ControlProps } from './control';
import SeatDrawing from './SeatDrawing';

interface Props extends ControlProps {
  chosen: boolean;
  onChoose(): void;
}

const SeatTile = ({ vehicle, command, hue, chosen, onChoose }: Props) => {
  const { t } = useTranslation();
  const wording = useWording();
  const control = useCommand(vehicle, command);
  const level = SEAT_LEVELS.findIndex(name => name === control.values.level);
  const caption =
    wording.detail(command, control.values) || t('controls.states.unknown');

  return (
    <CountTile
      {...markOf(control, hue)}
      customIcon={!control.phase && <SeatDrawing level={level} hue={hue} />}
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
