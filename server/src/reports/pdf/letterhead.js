import { dotted } from '@staffetta/domain/records/describe';
import { buffer } from 'node:stream/consumers';

import { createPaper } from './paper.js';
import { INK, LEFT, TYPE, WIDTH } from './style.js';

const TOP = 40;
const PLATE = 44;
const PAGE_NUMBER_WIDTH = 90;

function drawMasthead({ doc, write }, title, subtitle) {
  const x = LEFT + PLATE + 12;

  doc.roundedRect(LEFT, TOP, PLATE, PLATE, 10).fill(INK.header);
  doc
    .save()
    .translate(LEFT + 4, TOP + 2)
    .scale(0.55);
  doc.path('M4 42h11l8-15 6 9 9-23 9 35 4-6h3').lineWidth(4.5).lineCap('round').lineJoin('round').stroke(INK.onFill);
  doc.circle(58, 42, 4.5).fill(INK.accent).restore();

  write(title, { ...TYPE.title, color: INK.header, x, y: TOP + 1 });
  write(subtitle, { ...TYPE.label, size: 11, x });
  doc.y += 20;
}

function drawMargins({ doc, rule, writeLine }, { runningHead, footer }, t) {
  const { count: pages } = doc.bufferedPageRange();

  for (let page = 1; page <= pages; page += 1) {
    doc.switchToPage(page - 1);

    const y = doc.page.height - 40;

    if (page > 1) writeLine(runningHead, { ...TYPE.small, y: 32 });
    rule(y - 6);
    writeLine(footer, { ...TYPE.small, y, width: WIDTH - PAGE_NUMBER_WIDTH });
    writeLine(t('print.page', { page, pages }), { ...TYPE.small, y, align: 'right' });
  }
}

/** The bytes of a PDF whose body `draw(paper)` writes. Each later page names its `subject`, in case it comes loose. */
export function onLetterhead({ title, subject, event, made, caution }, { t, format }, draw) {
  const runningHead = dotted([title, subject, event.name]);
  const footer = dotted(['Staffetta', caution, t('print.made', { time: format.dateTime(made.at), name: made.by })]);
  const paper = createPaper({ title: dotted([title, event.name]), locale: format.locale });

  drawMasthead(paper, title, dotted([event.name, format.dateRange(event.startAt, event.endAt)]));
  draw(paper);
  drawMargins(paper, { runningHead, footer }, t);
  paper.doc.end();

  return buffer(paper.doc);
}
