import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SectionCard, SettingsRow } from '../common';

const LINKS = [
  ['RawData', 'code', 'purple'],
  ['Recalls', 'triangle-exclamation', 'orange'],
  ['Controls', 'sliders', 'green'],
  ['Recordings', 'route', 'sky'],
  ['Settings', 'gear', 'grey'],
] as const;

const Links = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SectionCard
      icon="ellipsis"
      hue="grey"
      title={t('dashboard.sections.more')}
    >
      {LINKS.map(([screen, icon, hue]) => (
        <SettingsRow
          key={screen}
          icon={icon}
          hue={hue}
          label={t(`frame.titles.${screen}`)}
          onPress={() =>
            screen === 'RawData' || screen === 'Recalls'
              ? navigation.navigate(screen)
              : navigation.navigate('Tabs', { screen })
          }
        />
      ))}
    </SectionCard>
  );
};

export default Links;
