import { VITALS } from '@staffetta/domain/clinical/vitals';

export const CHART_HEIGHT = 176;
export const AXIS_Y = CHART_HEIGHT - 24;

const SIDE = 22;
const TOP = 26;
const BOTTOM = AXIS_Y - 26;
const MARK_LANE = 22;
const LETTER_WIDTH = 7.5;
const LINE_HEIGHT = 13;
const LABEL_OFFSET = 15;
const POINT_RADIUS = 5;
const LABEL_GAP = 3;

// The least that a chart spans, as a share of what can be entered, so that one beat more does not draw a cliff.
const LEAST_SPAN = 0.1;

function valueScale(series) {
  const { min, max } = VITALS[series[0].sign];
  const values = series.flatMap(({ points }) => points.flatMap(({ value }) => value ?? []));
  const [lowest, highest] = values.length > 0 ? [Math.min(...values), Math.max(...values)] : [min, max];
  const span = Math.max(highest - lowest, (max - min) * LEAST_SPAN);
  const bottom = series.some(({ points }) => points.some(({ mark }) => mark)) ? BOTTOM - MARK_LANE : BOTTOM;

  return (value) => (TOP + bottom) / 2 - ((value - (lowest + highest) / 2) / span) * (bottom - TOP);
}

function timeScale(instants, width) {
  const [first, last] = [instants[0], instants.at(-1)].map(Date.parse);

  return (at) => (last > first ? SIDE + ((Date.parse(at) - first) / (last - first)) * (width - 2 * SIDE) : width / 2);
}

const overlap = (one, other) =>
  Math.abs(one.x - other.x) < one.half + other.half + LABEL_GAP && Math.abs(one.y - other.y) < LINE_HEIGHT;

const latestThenFirst = (items) => [...items.slice(-1), ...items.slice(0, -1)];

/** Gives each label, in turn, the first of its `heights` that is free. One that finds none is left to the table. */
function fitting(labels, width, points = []) {
  const obstacles = points.map(({ x, y }) => ({ x, y, half: POINT_RADIUS }));
  const kept = [];

  for (const { heights, ...label } of labels) {
    const half = (label.text.length * LETTER_WIDTH) / 2;
    const x = Math.min(Math.max(label.x, half), width - half);
    const box = heights
      .map((y) => ({ ...label, half, x, y }))
      .find((place) => ![...obstacles, ...kept].some((other) => overlap(place, other)));

    if (box) kept.push(box);
  }

  return kept;
}

/** Marks come first, since a cross means nothing without its word. A second line, the diastolic, is labelled below. */
function valueLabels(lines, width) {
  const wanted = lines.flatMap(({ sign, points }, index) =>
    latestThenFirst(points).map((point) => {
      const sides = (point.mark && [-1]) || (index > 0 ? [1, -1] : [-1, 1]);

      return { ...point, id: sign + point.id, heights: sides.map((side) => point.y + side * LABEL_OFFSET) };
    }),
  );

  return fitting(
    [...wanted.filter(({ mark }) => mark), ...wanted.filter(({ mark }) => !mark)],
    width,
    lines.flatMap(({ points }) => points),
  );
}

/** A mark has no value, so the line stops there: it must not run smoothly through an absent pulse. */
const pathThrough = (points) =>
  points
    .map(({ x, y, mark }, index) => (mark ? '' : `${index === 0 || points[index - 1].mark ? 'M' : 'L'}${x} ${y}`))
    .join('');

/** Where a sign counts as high or low. Two lines have different limits, so they get none. */
function bandsOf([{ sign }, second], yOf) {
  const { low, high } = second ? {} : VITALS[sign];
  const edge = (value) => Math.min(Math.max(yOf(value), 0), AXIS_Y);

  return [
    high != null && { level: 'high', y: 0, height: edge(high) },
    low != null && { level: 'low', y: edge(low), height: AXIS_Y - edge(low) },
  ].filter((band) => band.height > 0);
}

/** Places one or two of `trendOf`'s series on a real time axis, `width` wide. */
export function layOutTrend(series, width, { t, format }) {
  const instants = [...new Set(series.flatMap(({ points }) => points.map(({ at }) => at)))].sort();
  const xOf = timeScale(instants, width);
  const yOf = valueScale(series);

  const lines = series.map(({ sign, points }) => {
    const placed = points.map((point) => ({
      ...point,
      x: xOf(point.at),
      y: point.mark ? (point.level === 'high' ? TOP : AXIS_Y - 10) : yOf(point.value),
      text: point.mark ? t(`vocabulary.mark.${point.mark}`) : format.plain(point.value),
    }));

    return { sign, path: pathThrough(placed), points: placed };
  });

  const times = instants.map((at) => ({ id: at, x: xOf(at), heights: [AXIS_Y + LABEL_OFFSET], text: format.time(at) }));

  return {
    lines,
    bands: bandsOf(series, yOf),
    ticks: times,
    times: fitting(latestThenFirst(times), width),
    labels: valueLabels(lines, width),
  };
}
