import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GROUP_HUES } from '../../analysis/logbook/labels';
import { formatPlacePair } from '../../analysis/places/labels';
import { usePlaces } from '../../hooks/usePlaces';
import { useServices } from '../../hooks/useServices';
import type { RouteMark } from '../../types/logbook';
import { SettingsRow } from '../common';
import { GROUP_ICONS } from '../logbook/groupIcons';
import MarkDialog from '../logbook/MarkDialog';

const RouteMarkRow = ({ mark }: { mark: RouteMark }) => {
  const { t } = useTranslation();
  const { database, clock } = useServices();
  const places = usePlaces();
  const [isEditing, setIsEditing] = useState(false);
  const title = formatPlacePair(t, mark, places);

  return (
    <>
      <SettingsRow
        icon={GROUP_ICONS[mark.category]}
        hue={GROUP_HUES[mark.category]}
        label={title}
        note={[t(`logbook.groups.${mark.category}`), mark.purpose]
          .filter(Boolean)
          .join(' · ')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <MarkDialog
          title={title}
          message={t('logbook.form.makeDefaultHint')}
          mark={mark}
          onSave={({ category, purpose }) =>
            database.routeMarks.save({
              ...mark,
              category,
              purpose,
              markedAt: clock.now(),
            })
          }
          removal={{
            label: t('places.defaults.remove'),
            onRemove: () => database.routeMarks.remove(mark),
          }}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
};

export default RouteMarkRow;
