export const VIN = '5YJ3E1EA0KF000001';

export const aVehicle = (changes = {}) => ({
  vin: VIN,
  id: '12345678901234567',
  streamId: '1001',
  displayName: 'Test car',
  model: '3',
  modelYear: 2019,
  state: 'online',
  needsSigning: true,
  lastSeenAt: null,
  ...changes,
});

export const aRecording = (changes = {}) => ({
  id: 'recording-1',
  vin: VIN,
  kind: 'drive',
  source: 'poll',
  status: 'completed',
  startedAt: Date.parse('2026-06-01T08:00:00Z'),
  endedAt: null,
  zone: 'Europe/Berlin',
  sampleCount: 0,
  note: null,
  stats: null,
  thumbnail: null,
  ...changes,
});

export const aReading = (changes = {}) => ({
  t: Date.parse('2026-06-01T08:00:00Z'),
  battery: {},
  charging: {},
  schedules: {},
  climate: {},
  body: {},
  security: {},
  drive: {},
  route: {},
  tyres: {},
  software: {},
  media: {},
  openers: {},
  equipment: {},
  display: {},
  ...changes,
});
