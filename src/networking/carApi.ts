import { fromByteArray } from 'base64-js';
import type {
  CarApi,
  CommandRequest,
  Connection,
  ExtraData,
} from '../types/carApi';
import type { FleetMeter } from '../types/fleet';
import type { Ports } from '../types/ports';
import type { Vehicle } from '../types/vehicle';
import { CarError, failedWith } from '../utils/carError';
import { createCaller, type Call } from './calls';
import { parseReading } from './reading';
import {
  parseCommandReply,
  parseList,
  parseSignedReply,
  parseState,
} from './replies';
import { createStreams } from './stream';
import { createTokenSource } from './tokens';
import { encodeForm } from './transport';
import type { Wire } from './wire';

const LIST_PATHS = { owner: '/products', fleet: '/vehicles' };

// Newer firmware leaves out the position unless `location_data` is asked for.
const GROUPS =
  'charge_state;climate_state;closures_state;drive_state;gui_settings;location_data;vehicle_config;vehicle_state;vehicle_data_combo';

const DATA_GROUPS = {
  owner: GROUPS,
  fleet: `${GROUPS};charge_schedule_data;preconditioning_schedule_data`,
};

const EXTRA_PATHS: Record<ExtraData, string> = {
  nearbyChargers: '/nearby_charging_sites',
  releaseNotes: '/release_notes',
  serviceData: '/service_data',
};

/** The owner API spells two commands differently from the documented ones. */
function toOwnerRequest({ name, body }: CommandRequest): CommandRequest {
  if (name === 'remote_seat_heater_request') {
    const { seat_position: heater, ...rest } = body;
    return { name, body: { heater, ...rest } };
  }
  return { name: name === 'navigation_request' ? 'share' : name, body };
}

const toCommandCall = ({ name, body }: CommandRequest): Call => ({
  path: `/command/${name}`,
  body,
  billed: 'command',
});

export function createCarApi(
  wire: Wire,
  meter: FleetMeter,
  { device, recalls }: Ports,
): CarApi {
  const { vault, status, clock } = wire;
  const ownerToken = createTokenSource(wire, 'owner');
  const fleetToken = createTokenSource(wire, 'fleet');
  const openStream = createStreams(wire, ownerToken, device.openSocket);
  const callers = {
    owner: createCaller(wire, 'owner', ownerToken),
    fleet: createCaller(wire, 'fleet', fleetToken, meter),
  };
  let lastList: Vehicle[] = [];

  function connections(): Connection[] {
    const account = vault.peek();
    const order: Connection[] = status.ownerClosed()
      ? ['fleet', 'owner']
      : ['owner', 'fleet'];
    // A keychain that cannot be read yet signs nobody out.
    return account ? order.filter(name => account[name]) : ['owner'];
  }

  /** Prefers the free owner API, and moves on to the Fleet API once that is closed. */
  async function overBest<T>(
    run: (connection: Connection) => Promise<T>,
  ): Promise<T> {
    await vault.open();
    if (connections()[0] === 'fleet') {
      return run('fleet');
    }
    try {
      const result = await run('owner');
      status.setOwnerClosed(false);
      return result;
    } catch (error) {
      if (failedWith(error, 'apiClosed')) {
        status.setOwnerClosed(true);
        if (connections()[0] === 'fleet') {
          return run('fleet');
        }
      }
      throw error;
    }
  }

  async function listFrom(
    connection: Connection,
    page = 1,
  ): Promise<Vehicle[]> {
    const path = LIST_PATHS[connection] + (page > 1 ? `?page=${page}` : '');
    const text = await callers[connection]({ path });
    const { cars, pages } = parseList(text, clock.now());
    return page < pages
      ? cars.concat(await listFrom(connection, page + 1))
      : cars;
  }

  async function listVehicles(): Promise<Vehicle[]> {
    lastList = await overBest(listFrom);
    return lastList;
  }

  const asListed = (vehicle: Vehicle) =>
    lastList.find(car => car.vin === vehicle.vin) ?? vehicle;

  /** The Fleet API takes the VIN. The owner API's ids change, so a 404 asks the list. */
  async function callCar(connection: Connection, vehicle: Vehicle, call: Call) {
    const callBy = (id: string | null) =>
      id
        ? callers[connection]({ ...call, path: `/vehicles/${id}${call.path}` })
        : Promise.reject(new CarError('notFound'));
    if (connection === 'fleet') {
      return callBy(vehicle.vin);
    }
    const { id } = asListed(vehicle);
    return callBy(id).catch(async error => {
      if (failedWith(error, 'notFound')) {
        await listVehicles();
        if (asListed(vehicle).id !== id) {
          return callBy(asListed(vehicle).id);
        }
      }
      throw error;
    });
  }

  /**
   * For routes that the carmaker can close one by one. Only the refused call
   * moves to the billed Fleet API: reads and the stream stay on the owner API.
   */
  async function callOptionalRoute(
    vehicle: Vehicle,
    fleetCall: Call,
    ownerCall = fleetCall,
  ): Promise<string> {
    await vault.open();
    if (connections()[0] === 'fleet') {
      return callCar('fleet', vehicle, fleetCall);
    }
    return callCar('owner', vehicle, ownerCall).catch(error => {
      if (!failedWith(error, 'apiClosed')) {
        throw error;
      }
      if (!connections().includes('fleet')) {
        throw new CarError('fleetOnly');
      }
      return callCar('fleet', vehicle, fleetCall);
    });
  }

  return {
    connections,
    listVehicles,
    readState: vehicle =>
      overBest(connection => callCar(connection, vehicle, { path: '' })).then(
        parseState,
      ),
    async readData(vehicle, options) {
      const raw = await overBest(connection =>
        callCar(connection, vehicle, {
          path: `/vehicle_data?${encodeForm({ endpoints: DATA_GROUPS[connection] })}`,
          billed: 'read',
          capped: !options?.byHand,
        }),
      );
      const takenAt = clock.now();
      const reading = parseReading(raw, takenAt);
      return { vin: vehicle.vin, takenAt, raw, reading };
    },
    readExtra: (vehicle, kind) =>
      callOptionalRoute(vehicle, { path: EXTRA_PATHS[kind], billed: 'read' }),
    wake: vehicle =>
      callOptionalRoute(vehicle, {
        path: '/wake_up',
        body: {},
        billed: 'wake',
      }).then(parseState),
    sendCommand: (vehicle, request) =>
      callOptionalRoute(
        vehicle,
        toCommandCall(request),
        toCommandCall(toOwnerRequest(request)),
      ).then(parseCommandReply),
    sendSigned: (vehicle, message) =>
      callCar('fleet', vehicle, {
        path: '/signed_command',
        body: { routable_message: fromByteArray(message) },
        billed: 'command',
        refusals: { 422: 'signingUnsupported', 503: 'carUnavailable' },
      }).then(parseSignedReply),
    openStream: (vehicle, onEvent) =>
      openStream(asListed(vehicle).streamId, onEvent),
    recalls: recalls ?? (async () => 'notProvided'),
  };
}
