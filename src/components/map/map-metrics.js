import { size } from '#src/theme/metrics.js';

export const MARKER = { box: size.target, width: 64, disc: 38, labelHeight: 22, labelWidth: 164, labelPadding: 7 };

export const COURSE_STROKES = [
  { color: 'casing', width: 8 },
  { color: 'course', width: 4 },
];

/** The room kept around a fitted region, for the markers and labels on its edge. */
export const fitPadding = (insetTop = 0) => ({ top: insetTop + 36, right: 64, bottom: 60, left: 64 });

/** The middle of a marker's disc, as fractions of its whole drawing. */
export function anchorOf({ label, labelAbove }) {
  const fromEnd = MARKER.box / 2 / (MARKER.box + (label ? MARKER.labelHeight : 0));

  return { x: 0.5, y: labelAbove ? 1 - fromEnd : fromEnd };
}
