import FontAwesome6 from '@react-native-vector-icons/fontawesome6/static';
import { memo } from 'react';
import { useTheme } from '../../hooks/useTheme';
import type { ColorRole } from '../../theme';
import type { IconName } from '../../types/icon';

interface Props {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decoration only: whatever holds an icon carries the label. */
const Icon = ({ name, size = 20, color = 'text' }: Props) => {
  const { colors } = useTheme();
  return (
    <FontAwesome6
      aria-hidden
      iconStyle="solid"
      name={name}
      size={size}
      color={colors[color]}
    />
  );
};

export default memo(Icon);
