import type { ServedCar } from './servedCar';

export const summaryOf = ({ id, profile, car, feed }: ServedCar) => ({
  id: BigInt(id),
  user_id: 4200017,
  vehicle_id: Number(profile.streamId),
  vin: profile.vin,
  display_name: car.now().state.name,
  color: null,
  access_type: 'OWNER',
  tokens: ['5f0c1a7e93b2d846', 'c4e81b06a9d3f725'],
  state: feed.presence(),
  in_service: car.now().state.inService,
  id_s: id,
  calendar_enabled: true,
  api_version: 78,
  backseat_token: null,
});

export const listEntryOf = (served: ServedCar) => ({
  ...summaryOf(served),
  command_signing: served.listedSigning,
});

/** Stands among the cars in the list of products. */
export const ENERGY_SITE = {
  energy_site_id: BigInt('22360679774997897'),
  resource_type: 'battery',
  site_name: 'Home battery',
  id: 'STE20240101-00017',
  percentage_charged: 81.4,
  components: { battery: true, solar: true, grid: true },
};
