import { exportCsv } from './export-csv.js';
import { recordPdf } from './pdf/record-pdf.js';
import { reportPdf } from './pdf/report-pdf.js';
import { wordsIn } from './words.js';

const WRITERS = { record: recordPdf, report: reportPdf, export: exportCsv };

export const write = ({ kind, locale, content, made }) =>
  WRITERS[kind](content, wordsIn(locale, content.event.timeZone), made);
