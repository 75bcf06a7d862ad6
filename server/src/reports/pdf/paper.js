import PDFDocument from 'pdfkit';

import { FONTS, INK, LEFT, MARGINS, TYPE, WIDTH } from './style.js';

const LABEL_WIDTH = 132;
const LINE = 13;

// A tab or a stray control code would print as a box.
const CONTROL = /[^\P{Cc}\n]/gu;
// pdfkit takes a time that grows with the square of a word's length to break it.
const ENDLESS_WORD = /[^ \n]{60}(?=[^ \n])/gu;

const printable = (text) => text.normalize().replace(CONTROL, ' ').replace(ENDLESS_WORD, '$&\u200B');

/** An A4 document that is written downwards from `doc.y`. A text's `style` is one of TYPE, with pdfkit's options. */
export function createPaper({ title, locale }) {
  const doc = new PDFDocument({
    size: 'A4',
    margins: MARGINS,
    font: FONTS.regular,
    bufferPages: true,
    lang: locale,
    info: { Title: title, Creator: 'Staffetta' },
  });

  function pen({ font, size, color, x = LEFT, y = doc.y, width = LEFT + WIDTH - x, ...options }) {
    doc.font(FONTS[font]).fontSize(size).fillColor(color);

    return { x, y, options: { width, ...options } };
  }

  const heightOf = (text, style) => doc.heightOfString(printable(text), pen(style).options);

  function write(text, style = TYPE.body) {
    const { x, y, options } = pen(style);

    doc.text(printable(text), x, y, options);
  }

  /** Turns the page unless `height` fits on this one. Gives where to start. */
  function reserve(height) {
    if (doc.y + height > doc.page.maxY()) doc.addPage();

    return doc.y;
  }

  const rule = (y = doc.y) => doc.rect(LEFT, y, WIDTH, 0.6).fill(INK.hairline);

  return {
    doc,
    heightOf,
    reserve,
    rule,
    write,

    /** Cut short where it would wrap. It never turns the page, so it can stand in a margin. */
    writeLine: (text, style) => write(text, { ...style, height: style.size * 1.5, ellipsis: true }),

    /** `following` is the height of what must stay on the same page. */
    heading(text, following = 3 * LINE) {
      doc.y += 14;
      reserve(26 + following);
      write(text, TYPE.heading);
      rule(doc.y + 2);
      doc.y += 8;
    },

    /** A label with its value beside it. A long value runs on over as many pages as it needs. */
    row(label, value, style = TYPE.body) {
      const valueStyle = { ...style, x: LEFT + LABEL_WIDTH };
      const labelStyle = { ...TYPE.label, width: LABEL_WIDTH - 8 };
      const height = heightOf(value, valueStyle);
      const overhang = Math.max(heightOf(label, labelStyle) - height, 0);
      const y = reserve(Math.min(height + overhang, 3 * LINE) + 1);

      write(label, labelStyle);
      write(value, { ...valueStyle, y });
      doc.y += overhang + 3;
    },

    warning(text) {
      const style = { ...TYPE.strong, color: INK.warning, x: LEFT + 10, width: WIDTH - 20 };
      const height = heightOf(text, style) + 14;
      const y = reserve(height + 8) + 8;

      doc.roundedRect(LEFT, y, WIDTH, height, 6).fill(INK.warningTint);
      write(text, { ...style, y: y + 7 });
      doc.y = y + height;
    },
  };
}
