import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { formatZoneName, searchZones } from '../../utils/zoneSearch';
import { SearchPill, SettingsRow, Stack, Text } from '../common';

interface Props {
  onSelect(zone: string): void;
}

const ZoneSearch = ({ onSelect }: Props) => {
  const { t } = useTranslation('translation', {
    keyPrefix: 'imports.questions',
  });
  const phoneZone = useServices().device.region.timeZone();
  const [query, setQuery] = useState('');
  const options = query.trim()
    ? searchZones(query)
    : [{ zone: phoneZone, description: t('phoneZone') }];

  return (
    <>
      <SearchPill label={t('zoneSearch')} value={query} onChange={setQuery} />
      <Stack>
        {options.map(({ zone, description }) => (
          <SettingsRow
            key={zone}
            icon="earth-americas"
            label={formatZoneName(zone)}
            note={description}
            onPress={() => onSelect(zone)}
          />
        ))}
        {options.length === 0 && <Text color="muted">{t('zoneNoMatch')}</Text>}
      </Stack>
    </>
  );
};

export default ZoneSearch;
