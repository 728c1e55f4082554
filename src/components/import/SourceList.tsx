import { useTranslation } from 'react-i18next';
import { StatusRow, Text } from '../common';
import { FORMAT_ICONS } from './formatIcons';

const SOURCES = ['teslaFi', 'tessie', 'teslaMate'] as const;

const SourceList = () => {
  const { t } = useTranslation();
  return (
    <>
      <Text color="muted">{t('imports.intro')}</Text>
      {SOURCES.map(source => (
        <StatusRow
          key={source}
          icon={FORMAT_ICONS[source]}
          hue="orange"
          label={t(`imports.formats.${source}`)}
          note={t(`imports.sources.${source}`)}
        />
      ))}
    </>
  );
};

export default SourceList;
