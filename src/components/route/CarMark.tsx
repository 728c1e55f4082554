import { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

export const CAR_MARK_SIZE = 44;

/** SVG round the origin. With `pointing`, its arrow points up. */
const CarMark = ({ pointing }: { pointing: boolean }) => {
  const { colors } = useTheme();
  return (
    <G fill={colors.onFill}>
      <Circle r={CAR_MARK_SIZE / 2} fill={colors.green} fillOpacity={0.25} />
      <Circle
        r={13}
        fill={colors.primary}
        stroke={colors.onFill}
        strokeWidth={2}
      />
      {pointing ? <Path d="M0 -8L6 6L0 3L-6 6Z" /> : <Circle r={4} />}
    </G>
  );
};

export default CarMark;
