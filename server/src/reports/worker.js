import { answerWith } from '#server/uploads/off-thread.js';

import { wordsIn } from './words.js';

// A thread starts afresh for each document, so it loads only the writer that it needs.
const WRITERS = {
  record: async () => (await import('./pdf/record-pdf.js')).recordPdf,
  report: async () => (await import('./pdf/report-pdf.js')).reportPdf,
  export: async () => (await import('./export-csv.js')).exportCsv,
};

await answerWith(async ({ kind, locale, content, made }) => {
  const write = await WRITERS[kind]();

  return write(content, wordsIn(locale, content.event.timeZone), made);
});
