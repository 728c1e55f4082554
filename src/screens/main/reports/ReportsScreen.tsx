import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getPeriod } from '../../../analysis/reports/period';
import BatterySection from '../../../components/battery/BatterySection';
import { FilterPills } from '../../../components/common';
import { useColumn } from '../../../components/common/usePage';
import CostSection from '../../../components/cost/CostSection';
import {
  withActiveCar,
  type CarProps,
} from '../../../components/frame/withActiveCar';
import LogbookSection from '../../../components/logbook/LogbookSection';
import TotalsSection from '../../../components/reports/TotalsSection';
import { useLargeText } from '../../../hooks/useLargeText';
import { useToday } from '../../../hooks/useToday';
import { space } from '../../../theme';

/** In the order of the filter pills. Each key is also a key of `reports.sections`. */
const SECTIONS = {
  totals: TotalsSection,
  battery: BatterySection,
  logbook: LogbookSection,
  cost: CostSection,
};

type SectionName = keyof typeof SECTIONS;

const SECTION_NAMES = Object.keys(SECTIONS) as SectionName[];

const ReportsScreen = ({ vehicle }: CarProps) => {
  const { t } = useTranslation();
  const isLargeText = useLargeText();
  const today = useToday();
  const [sectionName, setSectionName] = useState<SectionName>('totals');
  const [period, setPeriod] = useState(() => getPeriod('month', today));
  const Section = SECTIONS[sectionName];

  return (
    <>
      <View style={[useColumn(), styles.pills]}>
        <FilterPills
          fill={!isLargeText}
          label={t('reports.sections.label')}
          options={SECTION_NAMES.map(value => ({
            value,
            label: t(`reports.sections.${value}`),
          }))}
          value={sectionName}
          onChange={setSectionName}
        />
      </View>
      <Section vehicle={vehicle} period={period} onPeriodChange={setPeriod} />
    </>
  );
};

export default withActiveCar(ReportsScreen);

const styles = StyleSheet.create({
  pills: { paddingVertical: space.xs },
});
