import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getPeriod } from '../../analysis/reports/period';
import { useLargeText } from '../../hooks/useLargeText';
import { space } from '../../theme';
import BatterySection from '../battery/BatterySection';
import { FilterPills } from '../common';
import { useColumn } from '../common/usePage';
import CostSection from '../cost/CostSection';
import LogbookSection from '../logbook/LogbookSection';
import type { ReportSectionProps } from './sectionProps';
import TotalsSection from './TotalsSection';

/** In the order of the filter pills. Each key is also a key of `reports.sections`. */
const SECTIONS = {
  totals: TotalsSection,
  battery: BatterySection,
  logbook: LogbookSection,
  cost: CostSection,
};

type SectionName = keyof typeof SECTIONS;

const SECTION_NAMES = Object.keys(SECTIONS) as SectionName[];

interface Props extends Pick<
  ReportSectionProps,
  'vehicle' | 'onOpenRecordings'
> {
  /** A `YYYY-MM-DD` day in the month that is shown first. */
  initialDay: string;
}

const ReportSections = ({ vehicle, initialDay, onOpenRecordings }: Props) => {
  const { t } = useTranslation();
  const isLargeText = useLargeText();
  const [sectionName, setSectionName] = useState<SectionName>('totals');
  const [period, setPeriod] = useState(() => getPeriod('month', initialDay));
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
      <Section
        vehicle={vehicle}
        period={period}
        onPeriodChange={setPeriod}
        onOpenRecordings={onOpenRecordings}
      />
    </>
  );
};

export default ReportSections;

const styles = StyleSheet.create({
  pills: { paddingVertical: space.xs },
});
