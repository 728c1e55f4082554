import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { space, TOUCH, type TextVariant } from '../../theme';
import Row from './Row';
import Text, { type TextColor } from './Text';
import Touchable from './Touchable';

const LEAST_COLUMN_WIDTH = 76;

interface Props {
  /** The first names each row. The others hold figures. */
  columns: string[];
  rows: { key: string; cells: string[]; onPress?(): void }[];
  empty: string;
}

/** Scrolls sideways once its columns no longer fit. */
const Table = ({ columns, rows, empty }: Props) => {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const rowStyle = [styles.row, { borderColor: colors.border }];

  const line = (
    cells: string[],
    variant: TextVariant,
    first: TextColor,
    rest: TextColor,
  ) => (
    <Row style={styles.line}>
      {cells.map((cell, index) => (
        <Text
          key={index}
          variant={variant}
          color={index ? rest : first}
          style={index ? styles.figure : styles.name}
        >
          {cell}
        </Text>
      ))}
    </Row>
  );

  if (rows.length === 0) {
    return (
      <Text color="muted" center style={styles.empty}>
        {empty}
      </Text>
    );
  }
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      contentContainerStyle={[
        styles.table,
        { width: columns.length * LEAST_COLUMN_WIDTH * fontScale },
      ]}
    >
      <View aria-hidden>{line(columns, 'label', 'muted', 'muted')}</View>
      {rows.map(({ key, cells, onPress }) => {
        const label = cells
          .map((cell, index) => `${columns[index]}: ${cell}`)
          .join(', ');
        return onPress ? (
          <Touchable
            key={key}
            aria-label={label}
            onPress={onPress}
            style={rowStyle}
          >
            {line(cells, 'pill', 'accent', 'text')}
          </Touchable>
        ) : (
          <View
            key={key}
            accessible
            role="group"
            aria-label={label}
            style={rowStyle}
          >
            {line(cells, 'pill', 'text', 'text')}
          </View>
        );
      })}
    </ScrollView>
  );
};

export default Table;

const styles = StyleSheet.create({
  table: { flexDirection: 'column', flexGrow: 1 },
  row: { minHeight: TOUCH, justifyContent: 'center', borderTopWidth: 1 },
  line: { padding: space.sm },
  name: { flex: 1.25 },
  figure: { flex: 1, textAlign: 'right' },
  empty: { padding: space.xxl },
});
