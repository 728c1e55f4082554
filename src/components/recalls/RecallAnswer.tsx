import { useTranslation } from 'react-i18next';
import type { RecallItem } from '../../types/carApi';
import { CountTile, Stack, StateCard } from '../common';
import RecallCard from './RecallCard';

interface Props {
  answer: RecallItem[] | 'notProvided';
  /** The model and its year. */
  car: string;
}

/** Only a real, empty list may say that there are no recalls. */
const RecallAnswer = ({ answer, car }: Props) => {
  const { t } = useTranslation();
  if (answer === 'notProvided') {
    return (
      <StateCard
        icon="circle-question"
        hue="sky"
        title={t('recalls.notProvided.title')}
        message={t('recalls.notProvided.message', { car })}
      />
    );
  }
  if (answer.length === 0) {
    return (
      <StateCard
        icon="shield-halved"
        title={t('recalls.none.title')}
        message={t('recalls.none.message', { car })}
      />
    );
  }
  return (
    <Stack>
      <CountTile
        icon="triangle-exclamation"
        hue="orange"
        value={String(answer.length)}
        caption={t('recalls.open', { count: answer.length, car })}
      />
      {answer.map((recall, index) => (
        <RecallCard
          key={recall.campaignNumber}
          recall={recall}
          initiallyOpen={index === 0}
        />
      ))}
    </Stack>
  );
};

export default RecallAnswer;
