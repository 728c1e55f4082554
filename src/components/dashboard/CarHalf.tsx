import { G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import type { Reading } from '../../types/reading';
import { HALF, ROWS } from './carShapes';

interface Props {
  side: 'Left' | 'Right';
  reading: Reading;
  paint: string;
}

const CarHalf = ({ side, reading: { body, tyres }, paint }: Props) => {
  const { colors } = useTheme();
  return (
    <G transform={side === 'Left' ? 'scale(-1 1)' : undefined}>
      {ROWS.map(({ row, wheelY }) => (
        <Rect
          key={row}
          x={49}
          y={wheelY}
          width={15}
          height={42}
          rx={5}
          fill={tyres.warning?.[`${row}${side}`] ? colors.red : colors.carTyre}
        />
      ))}
      {!body.doors?.[`front${side}`] && (
        <Path d={HALF.mirror} fill={colors.carShade} stroke={colors.carSeam} />
      )}
      <Path d={HALF.body} fill={paint} stroke={colors.carSeam} />
      <Path d={HALF.headlight} fill={colors.onFill} stroke={colors.carSeam} />
      <Path d={HALF.tailLight} fill={colors.red} />
      {ROWS.map(({ row, window, openDoor, doorway }) => (
        <G key={row}>
          <Path
            d={window}
            fill={
              body.windows?.[`${row}${side}`] ? colors.orange : colors.carGlass
            }
          />
          {body.doors?.[`${row}${side}`] && (
            <>
              <Path d={doorway} fill={colors.orange} opacity={0.18} />
              <Path
                d={openDoor}
                fill="none"
                stroke={colors.orange}
                strokeWidth={6}
                strokeLinecap="round"
              />
            </>
          )}
        </G>
      ))}
    </G>
  );
};

export default CarHalf;
