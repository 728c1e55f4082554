import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OpenRecording } from '../../analysis/openRecording';
import { findHighlights } from '../../analysis/replay/highlights';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../hooks/useTheme';
import { radius, space } from '../../theme';
import { OptionMenu, Text } from '../common';
import { BAR_TEXT } from '../frame/HeaderBar';

const ICONS = {
  topSpeed: 'gauge-high',
  peakPower: 'bolt',
  peakRegen: 'arrows-rotate',
  highestPoint: 'mountain',
} as const;

interface Props {
  open: OpenRecording;
  onSelectTime(t: number): void;
}

/** Jumps to the sample of a recording's top speed, peak power or highest point. */
const HighlightsMenu = ({ open, onSelectTime }: Props) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat(open.recording.vin);
  const options = findHighlights(open.overview).map(highlight => ({
    value: highlight.key,
    t: highlight.t,
    icon: ICONS[highlight.key],
    label: t(`replay.highlights.${highlight.key}`, {
      value: format.text(highlight.quantity, highlight.value),
    }),
  }));
  const selectHighlight = (key: string) => {
    const selected = options.find(({ value }) => value === key);
    if (selected) {
      onSelectTime(selected.t);
    }
  };

  return (
    options.length > 0 && (
      <OptionMenu
        label={t('replay.highlights.title')}
        options={options}
        value={null}
        onChange={selectHighlight}
        style={styles.button}
      >
        <View style={[styles.pill, { backgroundColor: colors.page }]} />
        <Text variant="pill" {...BAR_TEXT}>
          {t('replay.highlights.title')}
        </Text>
      </OptionMenu>
    )
  );
};

export default HighlightsMenu;

const styles = StyleSheet.create({
  button: { paddingHorizontal: space.md },
  // Drawn smaller than the touch target.
  pill: {
    position: 'absolute',
    top: space.sm,
    bottom: space.sm,
    left: 0,
    right: 0,
    borderRadius: radius.full,
  },
});
