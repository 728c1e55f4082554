import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import type { RecallItem } from '../../types/carApi';
import { CollapsibleCard, Text, Tile } from '../common';

interface Props {
  recall: RecallItem;
  initiallyOpen: boolean;
}

const RecallCard = ({ recall, initiallyOpen }: Props) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <CollapsibleCard
      icon="triangle-exclamation"
      hue="orange"
      title={recall.component}
      subtitle={`${recall.campaignNumber} · ${format.day(recall.reportDate)}`}
      initiallyOpen={initiallyOpen}
    >
      <Tile label={t('recalls.summary')}>
        <Text selectable>{recall.summary}</Text>
      </Tile>
      <Tile label={t('recalls.remedy')}>
        <Text selectable>{recall.remedy}</Text>
      </Tile>
    </CollapsibleCard>
  );
};

export default RecallCard;
