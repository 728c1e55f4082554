import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCostReport } from '../../hooks/useCost';
import { space } from '../../theme';
import {
  FilterPills,
  ListScreen,
  LoadedView,
  Stack,
  StateCard,
  Text,
} from '../common';
import MethodCard from '../reports/MethodCard';
import PeriodSelector from '../reports/PeriodSelector';
import type { ReportSectionProps } from '../reports/sectionProps';
import ChargeRow from './ChargeRow';
import CostByPlace from './CostByPlace';
import CostChartCard from './CostChartCard';
import CostTotalsCard from './CostTotalsCard';

const METHOD_TOPICS = ['cost', 'unpriced', 'perDistance'] as const;

const CostSection = ({
  vehicle,
  period,
  onPeriodChange,
}: ReportSectionProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const loaded = useCostReport(vehicle.vin, period);
  const [isUnpricedOnly, setIsUnpricedOnly] = useState(false);
  const isFiltered = isUnpricedOnly && !!loaded.data?.unpricedCount;
  const charges = (loaded.data?.charges ?? [])
    .filter(({ cost }) => !isFiltered || cost.source === 'unpriced')
    .reverse();

  const emptyState = (
    <StateCard
      icon="coins"
      title={t('cost.empty.title')}
      message={t('cost.empty.message')}
      action={{
        label: t('cost.placesAndPrices'),
        onPress: () => navigation.navigate('Places'),
      }}
    />
  );

  return (
    <ListScreen
      data={charges}
      keyExtractor={({ recording }) => recording.id}
      renderItem={({ item }) => <ChargeRow {...item} />}
      ListHeaderComponent={
        <Stack gap="xl">
          <PeriodSelector period={period} onChange={onPeriodChange} />
          <LoadedView
            loaded={loaded}
            isEmpty={report => report.charges.length === 0}
            empty={emptyState}
          >
            {report => (
              <>
                <CostTotalsCard vin={vehicle.vin} report={report} />
                {report.pricedCount > 0 && (
                  <CostChartCard period={period} charges={report.charges} />
                )}
                <CostByPlace byPlace={report.byPlace} />
                <MethodCard
                  paragraphs={METHOD_TOPICS.map(topic =>
                    t(`cost.method.${topic}`),
                  )}
                />
                <View>
                  <Text variant="heading" role="heading" style={styles.heading}>
                    {t('cost.list.title')}
                  </Text>
                  {report.unpricedCount > 0 && (
                    <FilterPills
                      label={t('cost.list.label')}
                      options={[
                        { value: false, label: t('cost.list.all') },
                        {
                          value: true,
                          label: t('cost.list.unpriced', {
                            count: report.unpricedCount,
                          }),
                        },
                      ]}
                      value={isUnpricedOnly}
                      onChange={setIsUnpricedOnly}
                    />
                  )}
                </View>
              </>
            )}
          </LoadedView>
        </Stack>
      }
    />
  );
};

export default CostSection;

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.xs },
});
