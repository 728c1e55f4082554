import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeMark } from '../../analysis/logbook/labels';
import { useDriveEntry } from '../../hooks/useLogbook';
import type { Recording } from '../../types/recording';
import { Footnote, LoadedView, SectionCard, SettingsRow } from '../common';
import PositionRow from '../places/PositionRow';
import EntryCategory from './EntryCategory';
import EntryDialog from './EntryDialog';

const DriveMarkCard = ({ recording }: { recording: Recording }) => {
  const { vin, stats } = recording;
  const { t } = useTranslation();
  const loaded = useDriveEntry(recording);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <SectionCard title={t('logbook.title')}>
      <PositionRow kind="start" position={stats?.startPosition} />
      <PositionRow kind="end" position={stats?.endPosition} />
      <LoadedView
        loaded={loaded}
        empty={<Footnote>{t('logbook.entry.noDistance')}</Footnote>}
      >
        {entry => {
          const [purpose, source] = describeMark(t, entry);
          return (
            <>
              <EntryCategory vin={vin} entry={entry} />
              <SettingsRow
                icon="pen"
                hue="grey"
                label={purpose}
                note={source}
                onPress={() => setIsEditing(true)}
              />
              {isEditing && (
                <EntryDialog
                  vin={vin}
                  entry={entry}
                  onClose={() => setIsEditing(false)}
                />
              )}
            </>
          );
        }}
      </LoadedView>
    </SectionCard>
  );
};

export default DriveMarkCard;
