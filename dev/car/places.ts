import { positionOf } from './landscape';

const place = (name: string, eastKm: number, northKm: number) => {
  const point = { x: eastKm * 1000, y: northKm * 1000 };
  return { name, point, position: positionOf(point) };
};

/** Where the simulated cars go, live and in the demo year. */
export const PLACES = {
  home: place('Home', 0, 0),
  office: place('Office', 13.2, 10.4),
  market: place('Market', -2.6, 1.7),
  gym: place('Gym', 3.4, -3.9),
  client: place('Client', -17.5, 27),
  lake: place('Lake', -31, -12),
  fastCharger: place('Motorway charger', -52, 148),
  cabin: place('Cabin', -121, 236),
};

export type PlaceName = keyof typeof PLACES;
