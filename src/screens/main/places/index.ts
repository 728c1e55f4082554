import PlaceEditorScreen from './PlaceEditorScreen';
import PlacesScreen from './PlacesScreen';

export const pages = { Places: PlacesScreen, PlaceEditor: PlaceEditorScreen };
