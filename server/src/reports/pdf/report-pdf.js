import { dotted } from '@staffetta/domain/records/describe';
import { describeReport } from '@staffetta/domain/reports/describe-report';

import { BAR_ROW_HEIGHT, drawBar, drawHourStrip, STRIP_HEIGHT } from './charts.js';
import { onLetterhead } from './letterhead.js';
import { INK, LEFT, TYPE, WIDTH } from './style.js';

const GAP = 10;
const VALUE_WIDTH = 80;
const BARS_KEPT_TOGETHER = 6;

/** Panels side by side, each a list of `[text, style]`. */
function drawPanels({ doc, reserve, write }, { height, fill }, panels) {
  const top = reserve(height);
  const width = (WIDTH - GAP * (panels.length - 1)) / panels.length;

  panels.forEach((lines, index) => {
    const x = LEFT + index * (width + GAP);

    doc.roundedRect(x, top, width, height, 8).fill(fill);
    doc.y = top + 8;
    for (const [text, style] of lines) write(text, { ...style, x: x + 12, width: width - 24 });
  });

  doc.y = top + height;
}

function drawCount({ doc, heightOf, reserve, write }, { label, detail, value }) {
  const [labelStyle, detailStyle] = [TYPE.body, TYPE.small].map((style) => ({ ...style, width: WIDTH - VALUE_WIDTH }));
  const y = reserve(heightOf(label, labelStyle) + heightOf(detail, detailStyle) + 4);

  write(value, { ...TYPE.strong, align: 'right' });
  write(label, { ...labelStyle, y });
  write(detail, detailStyle);
  doc.y += 4;
}

function drawRates(paper, { title, basis, rows }, denominator) {
  const panelOf = ({ label, value, interval, encounters }) => [
    [label, TYPE.strong],
    [value, TYPE.figure],
    [dotted([interval, encounters]), TYPE.label],
  ];

  paper.heading(title);
  drawPanels(paper, { height: 74, fill: INK.page }, rows.map(panelOf));
  if (denominator.kind === 'starters') paper.write(basis, { ...TYPE.label, y: paper.doc.y + 6 });
  else paper.warning(basis);
}

function drawBreakdowns(paper, { charts, hours, drugs }, t) {
  for (const { title, bars } of charts) {
    paper.heading(title, Math.min(bars.length, BARS_KEPT_TOGETHER) * BAR_ROW_HEIGHT);
    for (const bar of bars) drawBar(paper, bar);
  }

  paper.heading(t('report.byHour'), STRIP_HEIGHT);
  for (const strip of hours) drawHourStrip(paper, strip);

  paper.heading(t('report.drugs'));
  for (const drug of drugs) drawCount(paper, drug);
  if (drugs.length === 0) paper.write(t('report.noDrugs'), TYPE.label);
}

export function reportPdf(report, words, made) {
  const { t } = words;
  const { caution, figures, rates, apart, method, ...breakdowns } = describeReport(report, words);
  const panelOf = ({ value, label }) => [
    [value, TYPE.figure],
    [label, TYPE.body],
  ];

  return onLetterhead({ title: t('report.title'), event: report.event, made }, words, (paper) => {
    drawPanels(paper, { height: 62, fill: INK.primaryTint }, figures.map(panelOf));
    if (caution) paper.warning(caution);
    drawRates(paper, rates, report.denominator);

    if (report.records > 0) {
      drawBreakdowns(paper, breakdowns, t);
    } else {
      paper.heading(t('report.empty'));
      paper.write(t('report.emptyHint'));
    }

    paper.heading(t('report.apart.title'), apart.length * 2 * BAR_ROW_HEIGHT);
    for (const row of apart) drawCount(paper, row);

    paper.heading(t('report.method.title'), method.length * BAR_ROW_HEIGHT);
    paper.write(method.join('\n'), { ...TYPE.small, paragraphGap: 3 });
  });
}
