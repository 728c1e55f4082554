export default [
  `CREATE TABLE vehicles (
    vin TEXT PRIMARY KEY NOT NULL,
    id TEXT,
    streamId TEXT,
    displayName TEXT,
    model TEXT NOT NULL,
    modelYear INTEGER,
    state TEXT NOT NULL,
    needsSigning INTEGER NOT NULL,
    lastSeenAt INTEGER
  )`,
  `CREATE TABLE snapshots (
    vin TEXT NOT NULL,
    takenAt INTEGER NOT NULL,
    raw TEXT NOT NULL,
    reading TEXT NOT NULL,
    PRIMARY KEY (vin, takenAt)
  )`,
  `CREATE TABLE batteryReadings (
    vin TEXT NOT NULL,
    day TEXT NOT NULL,
    t INTEGER NOT NULL,
    odometerKm REAL,
    soc REAL NOT NULL,
    usableSoc REAL,
    ratedRangeKm REAL NOT NULL,
    energyAddedKwh REAL,
    rangeAddedKm REAL,
    PRIMARY KEY (vin, day)
  )`,
  `CREATE TABLE recordings (
    id TEXT PRIMARY KEY NOT NULL,
    vin TEXT NOT NULL,
    kind TEXT NOT NULL,
    source TEXT NOT NULL,
    status TEXT NOT NULL,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER,
    zone TEXT NOT NULL,
    day TEXT NOT NULL,
    sampleCount INTEGER NOT NULL,
    note TEXT,
    stats TEXT,
    thumbnail TEXT
  )`,
  'CREATE INDEX recordingsByTime ON recordings (startedAt, id)',
  'CREATE INDEX recordingsByCar ON recordings (vin, startedAt, id)',
  'CREATE INDEX recordingsByStatus ON recordings (status)',
  `CREATE TABLE overviews (
    recordingId TEXT PRIMARY KEY NOT NULL,
    overview TEXT NOT NULL
  )`,
  `CREATE TABLE samples (
    recordingId TEXT NOT NULL,
    firstT INTEGER NOT NULL,
    block TEXT NOT NULL,
    PRIMARY KEY (recordingId, firstT)
  )`,
  `CREATE TABLE commandLog (
    id TEXT PRIMARY KEY NOT NULL,
    vin TEXT NOT NULL,
    command TEXT NOT NULL,
    params TEXT NOT NULL,
    route TEXT,
    sentAt INTEGER NOT NULL,
    result TEXT NOT NULL,
    reason TEXT
  )`,
  'CREATE INDEX commandLogByCar ON commandLog (vin, sentAt)',
  'CREATE INDEX commandLogByResult ON commandLog (result)',
  `CREATE TABLE settings (
    name TEXT PRIMARY KEY NOT NULL,
    value TEXT NOT NULL
  )`,
];
