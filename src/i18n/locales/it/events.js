export const events = {
  title: 'Gare',
  loading: 'Ricerca delle tue gare…',
  none: 'Nessuna gara assegnata',
  noneHint: 'Una gara compare qui appena il suo coordinatore ti inserisce nel personale.',
  refresh: 'Aggiorna',
  listedAt: 'Ultimo aggiornamento dell’elenco: {{when}}',
  today: 'Oggi',
  downloaded: 'Scaricata: funziona anche senza rete',
  notDownloaded: 'Aprila una volta con la rete per scaricarla',
};

export const home = {
  newIntervention: 'Nuovo intervento',
  noStation: 'Nessuna postazione assegnata',
  anywhere: 'Puoi registrare da qualsiasi punto del percorso',
  notDownloaded: 'Gara non ancora scaricata',
  recordAnyway: 'Puoi già registrare gli interventi',
  interventions: 'Interventi',
  today: '{{total}} oggi',
  drafts_one: '{{count}} bozza',
  drafts_other: '{{count}} bozze',
  toReview: 'Da verificare',
  open_one: '{{count}} in sospeso',
  open_other: '{{count}} in sospeso',
  nothingOpen: 'Niente in sospeso',
  unfinished: 'Da completare',
  more: 'Altre funzioni',
  showAll: 'Mostra tutte ({{total}})',
  unassigned: {
    title: 'Non fai più parte del personale di questa gara',
    message:
      'Ciò che hai registrato non va perso: quello che restava da inviare passa al coordinatore per la verifica. Se è un errore, chiedi una nuova assegnazione.',
    action: 'Vai alle tue gare',
  },
  clock: {
    ahead: 'L’orologio del telefono è avanti di {{gap}}',
    behind: 'L’orologio del telefono è indietro di {{gap}}',
    advice: 'Gli orari delle schede ne dipendono. Attiva data e ora automatiche nelle impostazioni del telefono.',
  },
};
