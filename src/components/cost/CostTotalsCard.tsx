import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { CostReport } from '../../analysis/cost/costReport';
import { Button, Footnote, SectionCard } from '../common';
import CostTiles from './CostTiles';

interface Props {
  vin: string;
  report: CostReport;
}

const CostTotalsCard = ({ vin, report }: Props) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SectionCard
      title={t('cost.title')}
      action={
        <Button
          size="small"
          variant="link"
          label={t('cost.prices')}
          onPress={() => navigation.navigate('Places')}
        />
      }
    >
      <CostTiles vin={vin} report={report} />
      <Footnote>
        {t(report.pricedCount > 0 ? 'cost.basis' : 'cost.noPrices')}
      </Footnote>
    </SectionCard>
  );
};

export default CostTotalsCard;
