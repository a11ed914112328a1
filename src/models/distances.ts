// Converts a distance to the unit and precision in which it is shown.

// A distance is shown in `shortUnit` until it reaches `shortUnitLimit` of them.
const MEASUREMENT_SYSTEMS = {
  metric: { shortUnit: 'metres', shortUnitLimit: 1000, longUnit: 'kilometres' },
  uk: { shortUnit: 'yards', shortUnitLimit: 500, longUnit: 'miles' },
  us: { shortUnit: 'feet', shortUnitLimit: 1000, longUnit: 'miles' },
} as const;

const METRES_PER_UNIT = {
  metres: 1,
  kilometres: 1000,
  feet: 0.3048,
  yards: 0.9144,
  miles: 1609.344,
};

interface Distance {
  value: number;
  unit: keyof typeof METRES_PER_UNIT;
}

export function convertDistance(
  metres: number,
  system: keyof typeof MEASUREMENT_SYSTEMS,
): Distance {
  const { shortUnit, shortUnitLimit, longUnit } = MEASUREMENT_SYSTEMS[system];
  // A GPS fix is too coarse for steps smaller than 10.
  const shortValue = Math.max(10, Math.round(metres / METRES_PER_UNIT[shortUnit] / 10) * 10);
  if (shortValue < shortUnitLimit) {
    return { value: shortValue, unit: shortUnit };
  }
  const longValue = metres / METRES_PER_UNIT[longUnit];
  return { value: Number(longValue.toFixed(longValue < 10 ? 1 : 0)), unit: longUnit };
}
