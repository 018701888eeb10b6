export interface Reading {
  date: string;
  weight: number;
}

export interface Trend {
  /** The axis, in whole units, with every reading inside it. */
  low: number;
  high: number;
  /** From 0 to 1: `x` by date from the first reading to the last, `y` from `low` to `high`. */
  points: { x: number; y: number }[];
}

/** `readings` are oldest first, and there is at least one. */
export function trendOf(readings: Reading[]): Trend {
  const weights = readings.map(({ weight }) => weight);
  const low = Math.max(0, Math.ceil(Math.min(...weights)) - 1);
  const high = Math.floor(Math.max(...weights)) + 1;
  const times = readings.map(({ date }) => Date.parse(date));
  const start = Math.min(...times);
  const span = Math.max(...times) - start;
  const points = readings.map(({ date, weight }) => ({
    x: span === 0 ? 0.5 : (Date.parse(date) - start) / span,
    y: (weight - low) / (high - low),
  }));
  return { low, high, points };
}
