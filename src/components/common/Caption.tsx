import { StyleSheet, View } from 'react-native';
import type { TextVariant } from '../../theme';
import Text, { type TextColor } from './Text';

interface Props {
  title: string;
  /** Muted lines under the title. Empty ones are left out. */
  notes?: (string | undefined)[];
  variant?: TextVariant;
  color?: TextColor;
}

/** The words of a row, taking the width that its icon and controls leave. */
const Caption = ({ title, notes = [], variant = 'strong', color }: Props) => (
  <View style={styles.caption}>
    <Text variant={variant} color={color}>
      {title}
    </Text>
    {notes.filter(Boolean).map((note, index) => (
      <Text key={index} variant="label" color="muted">
        {note}
      </Text>
    ))}
  </View>
);

export default Caption;

const styles = StyleSheet.create({
  caption: { flexGrow: 1, flexShrink: 1, gap: 1 },
});
