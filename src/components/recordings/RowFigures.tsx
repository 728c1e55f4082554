import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useLargeText } from '../../hooks/useLargeText';
import { space } from '../../theme';
import type { Recording } from '../../types/recording';
import { mainFigure } from '../../utils/mainFigure';
import { isKnown } from '../../utils/numbers';
import { MeasureText, Row, Text } from '../common';
import ChargeCostText from '../cost/ChargeCostText';
import StatusBadge from './StatusBadge';

interface Props {
  recording: Recording;
}

const RowFigures = ({ recording }: Props) => {
  const { t } = useTranslation();
  const format = useFormat(recording.vin);
  const isLargeText = useLargeText();
  const { durationS, socStart, socEnd } = recording.stats ?? {};
  const details = [
    isKnown(durationS) && format.duration(durationS),
    isKnown(socStart) &&
      t('recordings.list.soc', {
        from: format.number(socStart),
        to: format.text('percent', socEnd),
      }),
  ];

  return (
    <Row wrap style={styles.row}>
      <Row wrap style={[styles.figures, isLargeText && styles.fullWidth]}>
        <MeasureText measure={mainFigure(recording, format)} />
        {recording.kind === 'charge' && !!durationS && (
          <ChargeCostText recording={recording} />
        )}
        <Text variant="label" color="muted">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Row>
      <StatusBadge status={recording.status} />
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { rowGap: space.xs },
  figures: { flexGrow: 1, flexBasis: 0, alignItems: 'baseline' },
  fullWidth: { flexBasis: '100%' },
});

export default RowFigures;
