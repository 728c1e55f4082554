import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import type { Reading } from '../../types/reading';
import { FigureGrid, SectionCard, StatTile, StatusRow } from '../common';
import BodyCard from './BodyCard';
import { figuresOf } from './figures';
import LocationCard from './LocationCard';
import SoftwareUpdate from './SoftwareUpdate';

const PLAIN_SECTIONS = [
  ['charging', 'bolt', 'green'],
  ['climate', 'fan', 'sky'],
  ['locks', 'key', 'green'],
] as const;

const Sections = ({ reading }: { reading: Reading }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const figures = figuresOf(reading, t, format);
  const { route, battery, drive, software } = reading;
  return (
    <>
      {Object.keys(route).length > 0 && (
        <SectionCard
          icon="diamond-turn-right"
          hue="blue"
          title={t('dashboard.sections.route')}
        >
          {!!route.destination && (
            <StatusRow icon="flag-checkered" label={route.destination} />
          )}
          <FigureGrid figures={figures.route} />
        </SectionCard>
      )}
      <BodyCard reading={reading} />
      <SectionCard
        icon="battery-three-quarters"
        title={t('dashboard.sections.battery')}
      >
        <FigureGrid figures={figures.battery} />
        <StatTile
          icon="arrows-up-to-line"
          hue="purple"
          label={t('dashboard.chargesToMax')}
          measure={format.number(battery.chargeToMaxCount)}
          note={t('dashboard.chargesToMaxNote')}
        />
      </SectionCard>
      {PLAIN_SECTIONS.map(([section, icon, hue]) => (
        <SectionCard
          key={section}
          icon={icon}
          hue={hue}
          title={t(`dashboard.sections.${section}`)}
        >
          <FigureGrid figures={figures[section]} />
        </SectionCard>
      ))}
      <LocationCard drive={drive} motion={figures.motion} />
      <SectionCard
        icon="gauge-high"
        hue="purple"
        title={t('dashboard.sections.car')}
      >
        <FigureGrid figures={figures.car} columns={1} />
        <SoftwareUpdate software={software} />
      </SectionCard>
    </>
  );
};

export default memo(Sections);
