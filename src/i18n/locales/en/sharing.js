export const sharing = {
  share: 'Share',
  failed: 'The phone could not share it. Try again.',
  handoverLanguage: 'Language of the handover',
  historyClosed: 'Not opened',
  historyStays: 'Open for another {{left}}. It is never shared.',

  documentLanguage: 'Language of the document',
  needsSignal: 'The server makes the document, so it needs signal.',
  recordPdf: 'Record as a PDF',
  sharePdf: 'Share the PDF',
  recordNote: 'The PDF holds health data and every version of the record. The export is logged under your name.',
  unsent: {
    waiting: 'This record has changes still to send. The PDF is available once they reach the server.',
    refused: 'The server refused your last save, so the PDF will not have it.',
  },

  reportHint: 'Charts, PDF and CSV',
  openReviews: 'Open the review list',
  export: 'Export',
  reportPdf: 'Share the report (PDF)',
  csv: 'Share the data (CSV)',
  exportNote:
    'The CSV has a row for each closed record. Neither file has patients’ names or bibs, but a rare case can still be recognised.',
};

export const starters = {
  title: 'Starters',
  enter: 'Enter the starters',
  label: 'Number of starters',
  hint: 'Those who crossed the start line. Leave it empty to count entrants.',
  invalid: 'Enter a whole number from 1 to {{most}}.',
  waiting: 'Your change to the race is still to send. The report will follow.',
};
