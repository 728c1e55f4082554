import { useTranslation } from 'react-i18next';
import {
  buildTotalsFigures,
  describeTotals,
} from '../../analysis/reports/totalsFigures';
import type { TotalsReport } from '../../analysis/reports/totalsReport';
import { useFormat } from '../../hooks/useFormat';
import type { RecordingKind } from '../../types/recording';
import { Button, FigureGrid, Footnote, SectionCard } from '../common';
import { useOpenRecordings } from './useOpenRecordings';

interface Props {
  vin: string;
  kind: RecordingKind;
  report: TotalsReport;
}

const TotalsCard = ({ vin, kind, report }: Props) => {
  const { t } = useTranslation();
  const format = useFormat(vin);
  const openRecordings = useOpenRecordings(vin);
  return (
    <SectionCard
      title={t(`reports.kinds.${kind}.title`)}
      action={
        <Button
          variant="link"
          size="small"
          label={t(`reports.kinds.${kind}.open`)}
          onPress={() => openRecordings(report.period, kind)}
        />
      }
    >
      <FigureGrid figures={buildTotalsFigures(t, format, kind, report)} />
      <Footnote>{describeTotals(t, format, kind, report.totals)}</Footnote>
    </SectionCard>
  );
};

export default TotalsCard;
