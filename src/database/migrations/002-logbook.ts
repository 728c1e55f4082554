export default [
  `CREATE TABLE places (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    address TEXT,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    radiusM REAL NOT NULL,
    lossPercent REAL NOT NULL
  )`,
  `CREATE TABLE tariffs (
    placeId TEXT NOT NULL,
    fromDay TEXT NOT NULL,
    rates TEXT NOT NULL,
    PRIMARY KEY (placeId, fromDay)
  )`,
  `CREATE TABLE chargeTotals (
    recordingId TEXT PRIMARY KEY NOT NULL,
    amount REAL NOT NULL
  )`,
  `CREATE TABLE driveMarks (
    recordingId TEXT PRIMARY KEY NOT NULL,
    category TEXT NOT NULL,
    purpose TEXT,
    markedAt INTEGER NOT NULL
  )`,
  `CREATE TABLE gapMarks (
    vin TEXT NOT NULL,
    fromKm REAL NOT NULL,
    toKm REAL NOT NULL,
    day TEXT,
    category TEXT NOT NULL,
    purpose TEXT,
    markedAt INTEGER NOT NULL,
    PRIMARY KEY (vin, fromKm, toKm)
  )`,
  `CREATE TABLE routeMarks (
    firstPlaceId TEXT NOT NULL,
    secondPlaceId TEXT NOT NULL,
    category TEXT NOT NULL,
    purpose TEXT,
    markedAt INTEGER NOT NULL,
    PRIMARY KEY (firstPlaceId, secondPlaceId)
  )`,
];
