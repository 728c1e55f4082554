import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import type { Reading } from '../../types/reading';
import { Icon } from '../common';
import CarHalf from './CarHalf';
import { CAR_BOX, MIDDLE } from './carShapes';
import { isPluggedIn } from './carStatus';

/** The car from above. Whatever stands open is orange. */
const CarDrawing = ({ reading }: { reading: Reading }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { body, charging } = reading;
  const cable = charging.state === 'Charging' ? colors.green : colors.sky;
  const lid = (open?: boolean) =>
    open
      ? {
          fill: colors.orange,
          fillOpacity: 0.5,
          stroke: colors.orange,
          strokeWidth: 2.5,
        }
      : { fill: 'none', stroke: colors.carSeam };

  return (
    <View
      accessible
      role="img"
      aria-label={t('dashboard.drawing')}
      style={styles.box}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={Object.values(CAR_BOX).join(' ')}
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id="carPaint" x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0.35" stopColor={colors.carPaint} />
            <Stop offset="1" stopColor={colors.carShade} />
          </LinearGradient>
          <LinearGradient
            id="carGlass"
            gradientUnits="userSpaceOnUse"
            x1={-50}
            y1={-80}
            x2={30}
            y2={40}
          >
            <Stop offset="0" stopColor={colors.carSheen} />
            <Stop offset="1" stopColor={colors.carGlass} />
          </LinearGradient>
        </Defs>
        <CarHalf side="Left" reading={reading} paint="url(#carPaint)" />
        <CarHalf side="Right" reading={reading} paint="url(#carPaint)" />
        <Path d={MIDDLE.windscreen + MIDDLE.rearGlass} fill="url(#carGlass)" />
        <Path
          d={MIDDLE.roof}
          fill={body.sunroof ? colors.orange : 'url(#carGlass)'}
        />
        <Path
          d={MIDDLE.frontTrunk}
          strokeLinejoin="round"
          {...lid(body.frontTrunk)}
        />
        <Path
          d={MIDDLE.rearTrunk}
          strokeLinejoin="round"
          {...lid(body.rearTrunk)}
        />
        {isPluggedIn(reading) && (
          <>
            <Path
              d={MIDDLE.cable}
              fill="none"
              stroke={cable}
              strokeWidth={3.5}
              strokeLinecap="round"
            />
            <Circle cx={-57} cy={119} r={11} fill={cable} opacity={0.25} />
            <Circle cx={-57} cy={119} r={5.5} fill={cable} />
          </>
        )}
      </Svg>
      {body.locked !== undefined && (
        <View>
          <Icon
            name={body.locked ? 'lock' : 'lock-open'}
            size={16}
            color="onFill"
          />
        </View>
      )}
    </View>
  );
};

export default CarDrawing;

const styles = StyleSheet.create({
  box: {
    alignSelf: 'center',
    width: '46%',
    maxWidth: CAR_BOX.width,
    aspectRatio: CAR_BOX.width / CAR_BOX.height,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
