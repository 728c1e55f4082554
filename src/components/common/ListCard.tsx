import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import type { Hue } from '../../theme';
import type { IconName } from '../../types/icon';
import Avatar from './Avatar';
import CaptionRow from './CaptionRow';
import Touchable, { type TouchableProps } from './Touchable';
import { useSurface } from './useSurface';

interface Props extends Omit<TouchableProps, 'style'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  hue?: Hue;
  dot?: Hue;
  /** Stands in for the icon's avatar. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** With `onPress` the whole card is one button, so it must hold no other control. */
const ListCard = ({
  title,
  subtitle,
  icon,
  hue,
  dot,
  leading,
  trailing,
  children,
  ...press
}: Props) => {
  const surface = useSurface('filledCard');
  const isLargeText = useLargeText();
  const picture =
    leading ?? (icon && <Avatar icon={icon} hue={hue} dot={dot} />);
  const content = (
    <>
      <CaptionRow
        variant="title"
        title={title}
        notes={[subtitle]}
        leading={!isLargeText && picture}
        trailing={trailing}
      />
      {children}
    </>
  );
  return press.onPress ? (
    <Touchable style={surface} {...press}>
      {content}
    </Touchable>
  ) : (
    <View style={surface}>{content}</View>
  );
};

export default ListCard;
