import { VITALS } from '@staffetta/domain/clinical/vitals';

export const CHART_HEIGHT = 176;
export const AXIS_Y = CHART_HEIGHT - 24;

const SIDE = 22;
const TOP = 26;
const BOTTOM = AXIS_Y - 26;
const LETTER_WIDTH = 7.5;
const LABEL_GAP = 4;

// The least that a chart spans, as a share of what can be entered, so that one beat more does not draw a cliff.
const LEAST_SPAN = 0.1;

function valueScale(series) {
  const { min, max } = VITALS[series[0].sign];
  const values = series.flatMap(({ points }) => points.flatMap(({ value }) => value ?? []));
  const [lowest, highest] = values.length > 0 ? [Math.min(...values), Math.max(...values)] : [min, max];
  const span = Math.max(highest - lowest, (max - min) * LEAST_SPAN);

  return (value) => (TOP + BOTTOM) / 2 - ((value - (lowest + highest) / 2) / span) * (BOTTOM - TOP);
}

function timeScale(instants, width) {
  const [first, last] = [instants[0], instants.at(-1)].map(Date.parse);

  return (at) => (last > first ? SIDE + ((Date.parse(at) - first) / (last - first)) * (width - 2 * SIDE) : width / 2);
}

/** The labels that fit side by side, each kept inside the chart. The latest and the first come before the others. */
function fitting(labels, width) {
  const boxes = labels.map((label) => {
    const half = (label.text.length * LETTER_WIDTH) / 2;

    return { ...label, half, x: Math.min(Math.max(label.x, half), width - half) };
  });
  const kept = [];

  for (const box of [...boxes.slice(-1), ...boxes.slice(0, -1)]) {
    if (kept.every((other) => Math.abs(other.x - box.x) >= other.half + box.half + LABEL_GAP)) kept.push(box);
  }

  return kept;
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

  const lines = series.map(({ sign, points }, index) => {
    const placed = points.map((point) => ({
      ...point,
      x: xOf(point.at),
      y: point.mark ? (point.level === 'high' ? TOP : AXIS_Y - 10) : yOf(point.value),
      text: point.mark ? t(`vocabulary.mark.${point.mark}`) : format.plain(point.value),
    }));
    const labels = placed.map((point) => ({ ...point, y: point.y + (index > 0 && !point.mark ? 20 : -11) }));

    return { sign, path: pathThrough(placed), points: placed, labels: fitting(labels, width) };
  });

  const times = instants.map((at) => ({ id: at, x: xOf(at), text: format.time(at) }));

  return { lines, bands: bandsOf(series, yOf), ticks: times, times: fitting(times, width) };
}
