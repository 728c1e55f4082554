import type { IconName } from '../../../src/types/icon';
import Glyph from './Glyph';

interface Props {
  label: string;
  icon?: IconName;
  /** Makes it a switch, or one of several choices. */
  pressed?: boolean;
  disabled?: boolean;
  onPress(): unknown;
}

const Action = ({ label, icon, pressed, disabled, onPress }: Props) => (
  <button aria-pressed={pressed} disabled={disabled} onClick={onPress}>
    {icon && <Glyph name={icon} />}
    {label}
  </button>
);

export default Action;
