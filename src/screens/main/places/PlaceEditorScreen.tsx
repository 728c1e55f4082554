import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { DEFAULT_RADIUS_M } from '../../../analysis/places/findPlace';
import PlaceForm from '../../../components/places/PlaceForm';
import { usePlaces } from '../../../hooks/usePlaces';
import { useServices } from '../../../hooks/useServices';
import type { Position } from '../../../types/common';
import type { Place } from '../../../types/places';

/** `id` edits a stored place, and `position` adds a new one. */
type Props = StaticScreenProps<{ id: string } | { position: Position }>;

const createPlace = (id: string, { lat, lon }: Position): Place => ({
  id,
  name: '',
  address: null,
  lat,
  lon,
  radiusM: DEFAULT_RADIUS_M,
  lossPercent: 0,
  tariffs: [],
});

const PlaceEditorScreen = ({ route: { params } }: Props) => {
  const { newId } = useServices();
  const places = usePlaces();
  // Held in state, so that the form stays while the screen closes after a deletion.
  const [place] = useState(() =>
    'id' in params
      ? places.find(({ id }) => id === params.id)
      : createPlace(newId(), params.position),
  );
  return place ? <PlaceForm place={place} isStored={'id' in params} /> : null;
};

export default PlaceEditorScreen;
