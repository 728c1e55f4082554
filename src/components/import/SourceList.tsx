import { useTranslation } from 'react-i18next';
import { Text } from '../common';
import FormatHeading from './FormatHeading';

const SOURCES = ['teslaFi', 'tessie', 'teslaMate'] as const;

const SourceList = () => {
  const { t } = useTranslation();
  return (
    <>
      <Text color="muted">{t('imports.intro')}</Text>
      {SOURCES.map(source => (
        <FormatHeading
          key={source}
          format={source}
          notes={[t(`imports.sources.${source}`)]}
        />
      ))}
    </>
  );
};

export default SourceList;
