import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import type { Hue } from '../../theme';

/** A seat from the side: headrest, backrest and cushion. */
const SEAT_PATH = 'M3.2 2.6L3.6 3.8M5 9L7.4 16.6Q8.2 19.4 11 19.4H19.5';
/** The top edge of the bar for each level, from 1 to 3. */
const BAR_TOPS = [11.5, 6.5, 1.5];

interface Props {
  /** 0 to 3, or -1 if unknown. */
  level: number;
  hue: Hue;
}

const SeatDrawing = ({ level, hue }: Props) => {
  const { colors } = useTheme();
  return (
    <Svg width={23} height={22} aria-hidden>
      <Path
        d={SEAT_PATH}
        fill="none"
        stroke={colors[level > 0 ? hue : 'grey']}
        strokeWidth={4}
        strokeLinecap="round"
      />
      {BAR_TOPS.map((top, index) => (
        <Rect
          key={top}
          x={12}
          y={top}
          width={9}
          height={3}
          rx={1.5}
          fill={index < level ? colors[hue] : colors.track}
        />
      ))}
    </Svg>
  );
};

export default SeatDrawing;
