import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { SECOND } from '../../utils/clock';
import Dot from './Dot';
import Row from './Row';
import Text from './Text';

interface Props {
  /** When the data was read. */
  at: number;
  live?: boolean;
}

const AgeLine = ({ at, live }: Props) => {
  const { t } = useTranslation();
  const age = useFormat().age(useNow(10 * SECOND) - at);
  return (
    <Row style={styles.line}>
      <Dot hue={live ? 'green' : 'grey'} hollow={!live} />
      <Text variant="label" color="muted">
        {t('common.updated', { age })}
      </Text>
    </Row>
  );
};

export default AgeLine;

const styles = StyleSheet.create({
  line: { flexShrink: 1 },
});
