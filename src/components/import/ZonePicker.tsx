import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { OffsetHint } from '../../files/import/types';
import { useFormat } from '../../hooks/useFormat';
import { wallClock } from '../../utils/zone';
import { formatZoneName } from '../../utils/zoneSearch';
import { Banner, Dialog, SettingsRow } from '../common';
import { matchesOffsetHint } from './answersForm';
import ZoneSearch from './ZoneSearch';

interface Props {
  zone?: string;
  hint?: OffsetHint;
  onChange(zone: string): void;
}

/** Such as "−4:00". */
const formatOffset = (offsetMs: number) =>
  (offsetMs < 0 ? '−' : '+') +
  wallClock(Math.abs(offsetMs), 'UTC').format('H:mm');

const ZonePicker = ({ zone, hint, onChange }: Props) => {
  const { t } = useTranslation('translation', {
    keyPrefix: 'imports.questions',
  });
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const hintText =
    hint &&
    t('zoneHint', {
      date: format.date(hint.t + hint.offsetMs, 'UTC'),
      offset: formatOffset(hint.offsetMs),
    });

  return (
    <>
      <SettingsRow
        icon="earth-americas"
        label={zone ? formatZoneName(zone) : t('zoneUnset')}
        aria-label={zone && `${t('zone')}: ${formatZoneName(zone)}`}
        note={zone ? undefined : hintText}
        onPress={() => setIsOpen(true)}
      />
      {!!zone && hint && !matchesOffsetHint(zone, hint) && (
        <Banner tone="warning" title={t('zoneMismatch')} message={hintText} />
      )}
      {isOpen && (
        <Dialog title={t('zone')} onDismiss={() => setIsOpen(false)}>
          <ZoneSearch
            onSelect={selectedZone => {
              setIsOpen(false);
              onChange(selectedZone);
            }}
          />
        </Dialog>
      )}
    </>
  );
};

export default ZonePicker;
