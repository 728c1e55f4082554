import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { EstimateFigure } from '../../analysis/battery/batteryFigures';
import { Footnote, SectionCard, StatTile } from '../common';

const EstimatesCard = ({ figures }: { figures: EstimateFigure[] }) => {
  const { t } = useTranslation();
  return (
    <SectionCard title={t('battery.estimates.title')}>
      {figures.map(({ method, ...figure }) => (
        <View key={figure.label}>
          <StatTile {...figure} />
          <Footnote>{method}</Footnote>
        </View>
      ))}
    </SectionCard>
  );
};

export default EstimatesCard;
