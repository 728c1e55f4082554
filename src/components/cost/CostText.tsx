import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { Text } from '../common';

/** A null `amount` is unpriced, which is not the same as 0. */
const CostText = ({ amount }: { amount: number | null }) => {
  const { t } = useTranslation();
  const money = useMoneyFormat();
  return amount === null ? (
    <Text variant="pill" color="warning" style={styles.text}>
      {t('cost.unpriced')}
    </Text>
  ) : (
    <Text variant="value" style={styles.text}>
      {money.formatAmount(amount)}
    </Text>
  );
};

export default CostText;

const styles = StyleSheet.create({ text: { flexShrink: 0 } });
