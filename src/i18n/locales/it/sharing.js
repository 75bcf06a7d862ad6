export const sharing = {
  share: 'Condividi',
  failed: 'Condivisione non riuscita. Riprova.',
  handoverLanguage: 'Lingua delle consegne',
  historyClosed: 'Non consultata',
  historyStays: 'Aperta ancora per {{left}}. Non viene mai condivisa.',

  documentLanguage: 'Lingua del documento',
  needsSignal: 'Il documento viene creato dal server: serve la rete.',
  recordPdf: 'Scheda in PDF',
  sharePdf: 'Condividi il PDF',
  recordNote: 'Il PDF contiene dati sanitari e tutte le versioni della scheda. L’esportazione è registrata a tuo nome.',
  unsent: {
    waiting: 'Questa scheda ha modifiche da inviare. Il PDF sarà disponibile appena arrivano al server.',
    refused: 'Il server ha rifiutato il tuo ultimo invio, che quindi non sarà nel PDF.',
  },

  reportHint: 'Grafici, PDF e CSV',
  openReviews: 'Apri l’elenco',
  export: 'Esporta',
  reportPdf: 'Condividi il report (PDF)',
  csv: 'Condividi i dati (CSV)',
  exportNote:
    'Il CSV ha una riga per ogni scheda chiusa. Nei due file non ci sono nomi di pazienti né pettorali, ma un caso raro può essere riconoscibile.',
};

export const starters = {
  title: 'Partenti',
  enter: 'Inserisci i partenti',
  label: 'Numero dei partenti',
  hint: 'Gli atleti che hanno preso il via. Lascia vuoto per contare gli iscritti.',
  invalid: 'Inserisci un numero intero da 1 a {{most}}.',
  waiting: 'La modifica alla gara è ancora da inviare. Poi il report si aggiorna da solo.',
};
