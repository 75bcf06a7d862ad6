import jStat from 'jstat';

const TAIL = 0.025;

/** The exact (Garwood) 95% interval of a count. One race has counts too small for a normal approximation. */
export const poissonInterval = (count) => ({
  lower: count === 0 ? 0 : jStat.chisquare.inv(TAIL, 2 * count) / 2,
  upper: jStat.chisquare.inv(1 - TAIL, 2 * count + 2) / 2,
});

/** `count` for each 1,000 of `people`. With nobody to divide by there is no rate. */
export function incidence(count, people) {
  if (!people) return { count, rate: null, lower: null, upper: null };

  const { lower, upper } = poissonInterval(count);
  const perThousand = (value) => (value * 1000) / people;

  return { count, rate: perThousand(count), lower: perThousand(lower), upper: perThousand(upper) };
}
