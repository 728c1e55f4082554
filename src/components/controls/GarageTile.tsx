import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../hooks/useCommand';
import { useWording } from '../../hooks/useWording';
import { CountTile } from '../common';
import { markOf, type ControlProps } from './control';

/** Leads to the opener's own page, which can be read with no route too. */
const GarageTile = ({ vehicle, command, hue }: ControlProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wording = useWording();
  const control = useCommand(vehicle, command);
  const { label, status, state = 'unknown' } = control;
  const caption = status ?? t(`controls.states.${state}`);

  return (
    <CountTile
      {...markOf(control, hue)}
      value={wording.label(command, 'short')}
      caption={caption}
      aria-label={`${label}, ${caption}`}
      onPress={() => navigation.navigate('Garage')}
    />
  );
};

export default GarageTile;
