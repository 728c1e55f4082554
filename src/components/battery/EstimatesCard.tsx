import { useTranslation } from 'react-i18next';
import type { EstimateFigure } from '../../analysis/battery/batteryFigures';
import { SectionCard, StatTile } from '../common';

const EstimatesCard = ({ figures }: { figures: EstimateFigure[] }) => {
  const { t } = useTranslation();
  return (
    <SectionCard title={t('battery.estimates.title')}>
      {figures.map(figure => (
        <StatTile key={figure.label} {...figure} note={figure.summary} />
      ))}
    </SectionCard>
  );
};

export default EstimatesCard;
