import { round } from '../../src/utils/numbers';
import { miles } from '../car/gauges';
import { metresApart, positionOf, type Point } from '../car/landscape';
import { PLACES } from '../car/places';
import type { CarState } from '../car/state';

function nearbyChargers(state: CarState) {
  const site = (name: string, point: Point, stalls?: [number, number]) => {
    const { lat, lon } = positionOf(point);
    return {
      location: { lat, long: lon },
      name,
      type: stalls ? 'supercharger' : 'destination',
      distance_miles: round(miles(metresApart(state.point, point) / 1000), 6),
      ...(stalls && {
        available_stalls: stalls[0],
        total_stalls: stalls[1],
        site_closed: false,
      }),
    };
  };
  return {
    destination_charging: [
      site('Market car park', PLACES.market.point),
      site('Lakeside inn', PLACES.lake.point),
    ],
    superchargers: [
      site('Ring road south', { x: 1800, y: -5200 }, [5, 8]),
      site('Business park', { x: 15_400, y: 9100 }, [0, 6]),
      site(PLACES.fastCharger.name, PLACES.fastCharger.point, [11, 16]),
    ],
    timestamp: state.t,
  };
}

const releaseNotes = (state: CarState) => ({
  deployed_version: state.firmware,
  staged_version: state.update,
  release_notes: [
    {
      title: 'Charging in the cold',
      subtitle: 'Shorter stops in winter',
      description:
        'The battery now warms up earlier on the way to a fast charger.',
    },
    {
      title: 'Minor fixes',
      subtitle: '',
      description: 'The wipers react sooner to light rain.',
    },
  ],
});

/** Further reads of an awake car, by the last piece of their path. */
export const EXTRAS: Record<string, (state: CarState) => unknown> = {
  nearby_charging_sites: nearbyChargers,
  release_notes: releaseNotes,
  service_data: () => ({ service_status: 'not_in_service' }),
  mobile_enabled: state => state.mobileAccess,
};
