import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { space, type Hue } from '../../theme';
import type { IconName } from '../../types/icon';
import Icon from './Icon';
import Spinner from './Spinner';
import Text from './Text';
import Touchable, { type TouchableProps } from './Touchable';
import { useSurface } from './useSurface';

interface Props extends Omit<TouchableProps, 'style' | 'children'> {
  icon: IconName;
  /** Shown instead of `icon`. */
  customIcon?: ReactNode;
  hue?: Hue;
  /** The count or, on a button, its name. */
  value: string;
  caption?: string;
  /** Rings the tile in its hue. */
  active?: boolean;
}

const CountTile = ({
  icon,
  customIcon,
  hue = 'green',
  value,
  caption,
  active,
  ...press
}: Props) => {
  const { colors } = useTheme();
  const style = [
    useSurface('smallTile'),
    styles.tile,
    {
      paddingTop: space.md,
      paddingHorizontal: space.xs,
      backgroundColor: colors.card,
    },
    active && { borderColor: colors[hue] },
  ];
  const content = (
    <>
      <View style={styles.icon}>
        {press.busy ? (
          <Spinner color={hue} />
        ) : (
          customIcon || <Icon name={icon} color={hue} />
        )}
      </View>
      <Text variant={press.onPress ? 'strongLabel' : 'heading'} center>
        {value}
      </Text>
      {!!caption && (
        <Text variant="label" color="muted" center>
          {caption}
        </Text>
      )}
    </>
  );
  return press.onPress ? (
    <Touchable style={style} {...press}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
};

export default CountTile;

const styles = StyleSheet.create({
  // Aligns the icons of a row when one label wraps.
  tile: { justifyContent: 'flex-start' },
  icon: { height: 28, alignItems: 'center' },
});
