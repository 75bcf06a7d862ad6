export const rosterSearch = {
  prompt: 'Nome o pettorale',
  start: 'Cerca tra gli iscritti',
  startHint: 'Scrivi parte del nome o un pettorale, come 377 o F12. Funziona anche senza rete.',
  noRoster: 'Nessun elenco iscritti',
  noRosterHint: 'Su questo telefono non ci sono ancora gli iscritti di questa gara.',
  more: 'Ci sono altri risultati. Continua a scrivere per restringerli.',
  unlisted: 'Usa il pettorale {{bib}}',
  unlistedHint: 'Non è tra gli iscritti su questo telefono',
};
