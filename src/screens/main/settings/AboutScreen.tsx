import { useTranslation } from 'react-i18next';
import { version } from '../../../../app.json';
import Brand from '../../../components/account/Brand';
import {
  Card,
  Screen,
  SectionCard,
  StatusRow,
  Text,
} from '../../../components/common';

const FACTS = {
  leaves: [
    { name: 'tesla', icon: 'car', hue: 'green' },
    { name: 'maps', icon: 'map', hue: 'sky' },
    { name: 'exports', icon: 'share-nodes', hue: 'orange' },
  ],
  stays: [
    { name: 'recordings', icon: 'route', hue: 'green' },
    { name: 'secrets', icon: 'key', hue: 'orange' },
    { name: 'location', icon: 'location-dot', hue: 'sky' },
  ],
} as const;

const AboutScreen = () => {
  const { t } = useTranslation();

  const section = (topic: keyof typeof FACTS) => (
    <SectionCard title={t(`settings.about.${topic}`)}>
      {FACTS[topic].map(({ name, ...look }) => (
        <StatusRow
          key={name}
          label={t(`settings.about.facts.${name}`)}
          note={t(`settings.about.facts.${name}Note`)}
          {...look}
        />
      ))}
    </SectionCard>
  );

  return (
    <Screen>
      <Brand line={t('settings.about.version', { version })} />
      <Card filled>
        <Text variant="strong">{t('account.disclaimer')}</Text>
        <Text variant="label" color="muted">
          {t('settings.about.trademarks')}
        </Text>
      </Card>
      {section('leaves')}
      {section('stays')}
    </Screen>
  );
};

export default AboutScreen;
