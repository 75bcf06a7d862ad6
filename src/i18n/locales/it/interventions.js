export const interventions = {
  class: 'Classe {{severity}}',
  nothingYet: 'Ancora da compilare',

  strip: {
    waiting: 'da inviare',
    sent: 'inviata',
    sentBy: 'inviata da {{name}}',
    refused: 'invio rifiutato',
    conflict: 'in conflitto',
    openFor: 'aperta da {{duration}}',
    noLocation: 'senza posizione',
    unfinished: { amend: 'rettifica da completare', takeover: 'chiusura da completare' },
  },
};
