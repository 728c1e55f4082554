import { useTranslation } from 'react-i18next';
import { Badge, SectionCard, StatusRow } from '../common';

const FACTS = [
  { name: 'bluetooth', icon: 'tower-broadcast', hue: 'sky' },
  { name: 'role', icon: 'id-card', hue: 'green' },
  { name: 'onRequest', icon: 'hand-pointer', hue: 'orange' },
] as const;

const NearbyCard = () => {
  const { t } = useTranslation();
  return (
    <SectionCard
      title={t('keys.paired.section')}
      action={<Badge tone="success" label={t('keys.paired.badge')} />}
    >
      {FACTS.map(({ name, ...look }) => (
        <StatusRow
          key={name}
          {...look}
          label={t(`keys.paired.${name}`)}
          note={t(`keys.paired.${name}Note`)}
        />
      ))}
    </SectionCard>
  );
};

export default NearbyCard;
