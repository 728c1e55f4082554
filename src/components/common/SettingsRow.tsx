import type { Hue } from '../../theme';
import type { IconName } from '../../types/icon';
import type { Action } from './Button';
import Caption from './Caption';
import Icon from './Icon';
import RadioMark from './RadioMark';
import Row from './Row';
import RowIcon from './RowIcon';
import Spinner from './Spinner';
import Text from './Text';
import Touchable from './Touchable';
import { useSurface } from './useSurface';

interface Props extends Action {
  icon: IconName;
  hue?: Hue;
  note?: string;
  value?: string;
  danger?: boolean;
  /** Makes the row one of a set of choices. */
  selected?: boolean;
}

const SettingsRow = ({
  icon,
  hue,
  label,
  note,
  value,
  danger,
  selected,
  ...press
}: Props) => {
  const isChoice = selected !== undefined;
  const mark = isChoice ? (
    <RadioMark selected={selected} />
  ) : (
    <Icon name="chevron-right" size={12} color="muted" />
  );
  return (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={selected}
      style={useSurface('tile')}
      {...press}
    >
      <Row gap="md">
        <RowIcon name={icon} color={danger ? 'danger' : hue} />
        <Caption
          title={label}
          notes={[note]}
          color={danger ? 'danger' : 'text'}
        />
        {!!value && <Text color="muted">{value}</Text>}
        {press.busy ? <Spinner /> : mark}
      </Row>
    </Touchable>
  );
};

export default SettingsRow;
