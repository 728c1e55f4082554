const { closeTo } = expect;

export const SUBURB_DRIVE_FIGURES = {
  distanceKm: closeTo(9.861, 3),
  durationS: 922,
  maxSpeed: closeTo(98.2, 1),
  socStart: 71,
  socEnd: 69,
  energyUsedKwh: closeTo(1.3, 3),
  energyRegenKwh: closeTo(1.047, 3),
  energyNetKwh: closeTo(1.15, 2),
  whPerKm: closeTo(131.9, 1),
};

export const NO_POWER_DRIVE_FIGURES = {
  distanceKm: closeTo(5.0115, 3),
  durationS: 760,
  maxSpeed: closeTo(57.9, 1),
  socStart: 59,
  socEnd: 57,
  energyUsedKwh: null,
  energyNetKwh: closeTo(1.37, 2),
};

export const SHORT_DRIVE_FIGURES = {
  distanceKm: closeTo(1.205, 3),
  durationS: 180,
  maxSpeed: closeTo(54.7, 1),
};

export const AC_CHARGE_FIGURES = {
  energyAddedKwh: 10.11,
  socStart: 57,
  socEnd: 70,
};
