import { useTranslation } from 'react-i18next';
import { useSave } from '../../hooks/useSave';
import { useSettings } from '../../hooks/useSettings';
import { FilterPills, SectionCard } from '../common';

const APPEARANCES = [
  { value: 'system', icon: 'mobile-screen' },
  { value: 'light', icon: 'sun' },
  { value: 'dark', icon: 'moon' },
] as const;

const AppearanceSection = () => {
  const { t } = useTranslation();
  const chosen = useSettings(state => state.appearance);
  const change = useSave(useSettings(state => state.change));
  return (
    <SectionCard title={t('settings.appearance.title')}>
      <FilterPills
        fill
        label={t('settings.appearance.title')}
        options={APPEARANCES.map(option => ({
          ...option,
          label: t(`settings.appearance.${option.value}`),
        }))}
        value={chosen}
        onChange={appearance => change({ appearance })}
      />
    </SectionCard>
  );
};

export default AppearanceSection;
