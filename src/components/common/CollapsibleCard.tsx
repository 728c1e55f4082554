import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { space, type Hue } from '../../theme';
import type { IconName } from '../../types/icon';
import Caption from './Caption';
import Icon from './Icon';
import Row from './Row';
import RowIcon from './RowIcon';
import Stack from './Stack';
import Touchable from './Touchable';
import { useSurface } from './useSurface';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  hue?: Hue;
  initiallyOpen?: boolean;
  children: ReactNode;
}

const CollapsibleCard = ({
  title,
  subtitle,
  icon,
  hue,
  initiallyOpen = false,
  children,
}: Props) => {
  const { colors } = useTheme();
  const [open, setOpen] = useState(initiallyOpen);
  return (
    <View style={useSurface('section')}>
      <Touchable
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={[styles.strip, { backgroundColor: colors.strip }]}
      >
        <Row>
          {icon && <RowIcon name={icon} color={hue} />}
          <Caption variant="title" title={title} notes={[subtitle]} />
          <Icon name={open ? 'chevron-up' : 'chevron-down'} size={14} />
        </Row>
      </Touchable>
      {open && <Stack padded>{children}</Stack>}
    </View>
  );
};

export default CollapsibleCard;

const styles = StyleSheet.create({
  strip: { paddingVertical: space.md, paddingHorizontal: space.lg },
});
