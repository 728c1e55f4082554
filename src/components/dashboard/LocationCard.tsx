import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import type { Reading } from '../../types/reading';
import { FigureGrid, SectionCard, StatTile, type Figure } from '../common';
import PositionMap from '../route/PositionMap';

/** About a metre. */
const DEGREE_DIGITS = 5;

interface Props {
  drive: Reading['drive'];
  motion: Figure[];
}

const LocationCard = ({
  drive: { position, headingDeg, gear },
  motion,
}: Props) => {
  const { t } = useTranslation();
  const format = useFormat();
  const degrees = (name: 'latitude' | 'longitude', value: number): Figure => ({
    label: t(`dashboard.${name}`),
    measure: `${format.number(value, DEGREE_DIGITS)}°`,
    hue: 'blue',
  });
  return (
    <SectionCard
      icon="location-dot"
      hue="blue"
      title={t('dashboard.sections.location')}
    >
      {position ? (
        <>
          <PositionMap position={position} headingDeg={headingDeg} />
          <FigureGrid
            figures={[
              degrees('latitude', position.lat),
              degrees('longitude', position.lon),
            ]}
          />
        </>
      ) : (
        <StatTile
          label={t('dashboard.position')}
          measure={t('common.notAvailable')}
          icon="location-dot"
          hue="grey"
        />
      )}
      {gear && gear !== 'P' && <FigureGrid figures={motion} />}
    </SectionCard>
  );
};

export default LocationCard;
