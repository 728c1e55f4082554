export type Feature =
  | 'sunroof'
  | 'opener'
  | 'poweredLiftgate'
  | 'rearSeatHeaters'
  | 'thirdRow'
  | 'seatCooling'
  | 'wheelHeater'
  | 'bioweapon'
  | 'overheatLevel'
  | 'scheduleLists';

/** What never changes about a simulated car, and how it starts out. */
export interface Profile {
  vin: string;
  name: string;
  /** Above 2^53 and odd, so that a parsed number cannot hold it. */
  id: string;
  streamId: string;
  needsSigning: boolean;
  carType: string;
  trim: string;
  paint: string;
  wheels: string;
  firmware: string;
  /** The version that waits to be installed. */
  update: string | null;
  features: Feature[];
  massKg: number;
  /** The drag coefficient times the frontal area. */
  dragM2: number;
  newCapacityKwh: number;
  kwhPerRatedKm: number;
  maxAmps: number;
  maxDcKw: number;
  odometerKm: number;
  soc: number;
}

export const CARS: Record<'s' | 'three' | 'x' | 'y', Profile> = {
  s: {
    vin: '5YJSA1E28GF100216',
    name: 'Silver Arrow',
    id: '31415926535897931',
    streamId: '1600000216',
    needsSigning: false,
    carType: 'models2',
    trim: '90d',
    paint: 'SilverMetallic',
    wheels: 'Slipstream19',
    firmware: '2022.8.10.17',
    update: null,
    features: ['sunroof', 'opener', 'poweredLiftgate'],
    massKg: 2280,
    dragM2: 0.58,
    newCapacityKwh: 84,
    kwhPerRatedKm: 0.18,
    maxAmps: 40,
    maxDcKw: 118,
    odometerKm: 148_216.4,
    soc: 72,
  },
  three: {
    vin: '5YJ3E1EB4MF100321',
    name: 'Blue Comet',
    id: '27182818284590453',
    streamId: '1600000321',
    needsSigning: true,
    carType: 'model3',
    trim: '74d',
    paint: 'DeepBlue',
    wheels: 'Pinwheel18',
    firmware: '2026.14.3',
    update: '2026.20.1',
    features: [
      'opener',
      'poweredLiftgate',
      'rearSeatHeaters',
      'wheelHeater',
      'overheatLevel',
      'scheduleLists',
    ],
    massKg: 1930,
    dragM2: 0.51,
    newCapacityKwh: 78,
    kwhPerRatedKm: 0.14,
    maxAmps: 48,
    maxDcKw: 240,
    odometerKm: 61_874.9,
    soc: 64,
  },
  x: {
    vin: '5YJXCBE21LF100420',
    name: 'Falcon',
    id: '16180339887498949',
    streamId: '1600000420',
    needsSigning: false,
    carType: 'modelx',
    trim: '100d',
    paint: 'MetallicBlack',
    wheels: 'Turbine22',
    firmware: '2026.8.6',
    update: '2026.14.3',
    features: [
      'opener',
      'poweredLiftgate',
      'rearSeatHeaters',
      'thirdRow',
      'seatCooling',
      'wheelHeater',
      'bioweapon',
      'overheatLevel',
      'scheduleLists',
    ],
    massKg: 2560,
    dragM2: 0.67,
    newCapacityKwh: 98,
    kwhPerRatedKm: 0.19,
    maxAmps: 48,
    maxDcKw: 190,
    odometerKm: 83_502.7,
    soc: 58,
  },
  y: {
    vin: '7SAYGDEE5PF100523',
    name: 'Snowdrop',
    id: '14142135623730951',
    streamId: '1600000523',
    needsSigning: true,
    carType: 'modely',
    trim: '74d',
    paint: 'PearlWhite',
    wheels: 'Gemini19',
    firmware: '2026.20.1',
    update: null,
    features: [
      'poweredLiftgate',
      'rearSeatHeaters',
      'wheelHeater',
      'bioweapon',
      'overheatLevel',
      'scheduleLists',
    ],
    massKg: 2070,
    dragM2: 0.59,
    newCapacityKwh: 79,
    kwhPerRatedKm: 0.15,
    maxAmps: 48,
    maxDcKw: 240,
    odometerKm: 34_120.3,
    soc: 69,
  },
};
