import { useTranslation } from 'react-i18next';
import {
  Footnote,
  LoadedView,
  Screen,
  SectionCard,
  StateCard,
} from '../../../components/common';
import CurrencyRow from '../../../components/cost/CurrencyRow';
import AddPlaceSection from '../../../components/places/AddPlaceSection';
import PlaceRow from '../../../components/places/PlaceRow';
import RouteMarkRow from '../../../components/places/RouteMarkRow';
import { usePlaces, usePlacesOverview } from '../../../hooks/usePlaces';
import { useToday } from '../../../hooks/useToday';

const PlacesScreen = () => {
  const { t } = useTranslation();
  const places = usePlaces();
  const overview = usePlacesOverview();
  const today = useToday();

  return (
    <Screen>
      {places.length === 0 ? (
        <StateCard
          icon="location-dot"
          title={t('places.list.empty')}
          message={t('places.list.emptyHelp')}
        />
      ) : (
        <SectionCard title={t('places.list.title')}>
          {places.map(place => (
            <PlaceRow key={place.id} place={place} today={today} />
          ))}
        </SectionCard>
      )}
      <LoadedView loaded={overview}>
        {({ unnamedStops, routeMarks }) => (
          <>
            <AddPlaceSection unnamedStops={unnamedStops} />
            {places.length > 0 && (
              <SectionCard title={t('places.defaults.title')}>
                {routeMarks.map(mark => (
                  <RouteMarkRow
                    key={`${mark.firstPlaceId}/${mark.secondPlaceId}`}
                    mark={mark}
                  />
                ))}
                <Footnote>{t('places.defaults.help')}</Footnote>
              </SectionCard>
            )}
          </>
        )}
      </LoadedView>
      <CurrencyRow />
    </Screen>
  );
};

export default PlacesScreen;
