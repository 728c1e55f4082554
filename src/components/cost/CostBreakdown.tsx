import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ChargeCost } from '../../analysis/cost/chargeCost';
import {
  describeCostSource,
  formatRateHours,
} from '../../analysis/cost/labels';
import { useFormat } from '../../hooks/useFormat';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { useTheme } from '../../hooks/useTheme';
import { space } from '../../theme';
import { roundPreservingSum } from '../../utils/numbers';
import { Caption, Row, Text, Tile } from '../common';

/** A charge's cost, with each term of its sum. */
const CostBreakdown = ({ cost }: { cost: ChargeCost }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const money = useMoneyFormat();

  const terms = [];
  if (cost.source === 'tariff') {
    for (const { tariff, rate, addedKwh, amount } of cost.parts) {
      const title = t('cost.charge.part', {
        energy: format.text('energy', addedKwh),
        price: money.formatPrice(rate.pricePerKwh),
      });
      terms.push({
        title,
        note: formatRateHours(t, format, tariff, rate),
        amount,
      });
    }
    if (cost.lossKwh > 0) {
      terms.push({
        title: format.text('energy', cost.lossKwh),
        note: t('cost.charge.loss', {
          percent: format.text('percent', cost.place?.lossPercent, 1),
        }),
        amount: cost.lossAmount,
      });
    }
  }
  const amounts = roundPreservingSum(
    terms.map(term => term.amount),
    money.fractionDigits,
  ).map(money.formatAmount);

  return (
    <Tile>
      <Text variant="reading">
        {cost.amount === null
          ? t('cost.unpriced')
          : money.formatAmount(cost.amount)}
      </Text>
      <Text variant="label" color="muted">
        {describeCostSource(t, cost)}
      </Text>
      {terms.map(({ title, note }, index) => (
        <Row
          key={index}
          style={[styles.term, { borderColor: colors.tileBorder }]}
        >
          <Caption variant="body" title={title} notes={[note]} />
          <Text variant="strong" style={styles.amount}>
            {amounts[index]}
          </Text>
        </Row>
      ))}
    </Tile>
  );
};

export default CostBreakdown;

const styles = StyleSheet.create({
  term: { marginTop: space.xs, paddingTop: space.sm, borderTopWidth: 1 },
  amount: { flexShrink: 0 },
});
