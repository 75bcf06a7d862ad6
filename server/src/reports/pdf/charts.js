import { INK, LEFT, SEVERITY_INK, TYPE, WIDTH } from './style.js';

const LABEL_WIDTH = 170;
const NUMBER_WIDTH = 40;
const TRACK = WIDTH - LABEL_WIDTH - 2 * NUMBER_WIDTH;
const BAR = 8;
const COLUMN = 46;

export const STRIP_HEIGHT = COLUMN + 46;
export const BAR_ROW_HEIGHT = 16;

export function drawBar({ doc, heightOf, reserve, write }, { label, value, percent, length, severity }) {
  const labelStyle = { ...TYPE.body, width: LABEL_WIDTH - 8 };
  const height = heightOf(label, labelStyle) + 3;
  const y = reserve(height);
  const x = LEFT + LABEL_WIDTH;
  const number = { y, width: NUMBER_WIDTH, align: 'right' };

  doc.roundedRect(x, y + 3, TRACK, BAR, 2).fill(INK.page);

  if (length > 0) {
    doc.roundedRect(x, y + 3, Math.max(TRACK * length, 4), BAR, 2).fill(SEVERITY_INK[severity]?.fill ?? INK.primary);
  }

  write(label, labelStyle);
  write(value, { ...TYPE.strong, ...number, x: x + TRACK });
  write(percent, { ...TYPE.label, ...number, x: x + TRACK + NUMBER_WIDTH });
  doc.y = y + height;
}

export function drawHourStrip({ doc, reserve, rule, write, writeLine }, { days, columns }) {
  const top = reserve(STRIP_HEIGHT);
  const ground = top + 28 + COLUMN;
  const width = WIDTH / columns.length;

  write(days, TYPE.label);
  rule(ground);

  columns.forEach(({ time, count, length }, index) => {
    const cell = { ...TYPE.small, x: LEFT + index * width, width, align: 'center' };
    const height = Math.max(COLUMN * length, 1.5);

    writeLine(time, { ...cell, y: ground + 3 });
    if (count === 0) return;

    doc.rect(cell.x + 6, ground - height, width - 12, height).fill(INK.primary);
    writeLine(String(count), { ...cell, font: 'bold', color: INK.text, y: ground - height - 12 });
  });

  doc.y = top + STRIP_HEIGHT;
}
