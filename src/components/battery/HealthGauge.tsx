import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { space } from '../../theme';
import type { Measure } from '../../utils/format';
import { clamp } from '../../utils/numbers';
import { MeasureText, Text } from '../common';
import { spokenAsOne } from '../common/figure';

const RADIUS = 104;
const STROKE_WIDTH = 14;
const WIDTH = 2 * RADIUS + STROKE_WIDTH;
const HEIGHT = RADIUS + STROKE_WIDTH;
const ARC_LENGTH = Math.PI * RADIUS;
const ARC_PATH = `M${STROKE_WIDTH / 2} ${HEIGHT - STROKE_WIDTH / 2}a${RADIUS} ${RADIUS} 0 0 1 ${2 * RADIUS} 0`;

interface Props {
  label: string;
  percent: number;
  measure: Measure;
  note: string;
}

/** A semicircle from 0 to 100 %, with the value inside it. */
const HealthGauge = ({ label, percent, measure, note }: Props) => {
  const { colors } = useTheme();
  const filledLength = ARC_LENGTH * clamp(percent / 100, 0, 1);
  return (
    <View {...spokenAsOne(label, measure, note)} style={styles.gauge}>
      <View style={styles.dial}>
        <Svg width={WIDTH} height={HEIGHT} style={styles.arc}>
          <G fill="none" strokeWidth={STROKE_WIDTH} strokeLinecap="round">
            <Path d={ARC_PATH} stroke={colors.track} />
            <Path
              d={ARC_PATH}
              stroke={colors.green}
              strokeDasharray={[filledLength, ARC_LENGTH]}
            />
          </G>
        </Svg>
        <MeasureText variant="reading" measure={measure} />
      </View>
      <Text color="muted" center>
        {note}
      </Text>
    </View>
  );
};

export default HealthGauge;

const styles = StyleSheet.create({
  gauge: { alignItems: 'center', gap: space.md, padding: space.md },
  dial: {
    minWidth: WIDTH,
    minHeight: HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: space.sm,
  },
  arc: { position: 'absolute', top: 0 },
});
