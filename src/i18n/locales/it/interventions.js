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

  quoted: '«{{text}}»',

  pull: {
    downloading: 'Scaricamento della gara…',
    notDownloaded: 'Dati della gara non ancora scaricati',
    partial: 'Elenco parziale: scaricamento non concluso',
    asOf: 'Ultimo aggiornamento: {{time}}',
  },

  list: {
    title: 'Interventi',
    scope: { all: 'Tutte le postazioni', post: '{{post}} e i miei', own: 'I miei' },
    search: 'Pettorale o nome',
    byStatus: 'Filtra per stato',
    byClass: 'Filtra per classe',
    status: { all: 'Tutte', draft: 'Bozze', closed: 'Chiuse', amended: 'Rettificate' },
    new: 'Nuovo intervento',
    empty: 'Ancora nessun intervento',
    emptyHint: 'Tocca «Nuovo intervento» per aprire la prima scheda. Funziona anche senza rete.',
    noMatch: 'Nessuna scheda trovata',
    noMatchHint: 'Controlla il pettorale o il nome, oppure togli i filtri.',
    showAll: 'Mostra tutte le schede',
  },

  page: {
    title: 'Intervento',
    trendSign: 'Parametro nel grafico',
    careBegan: 'Presa in carico',
    profession: 'Qualifica',
    postRemoved: 'Non più in elenco',
    accuracy: 'Precisione',
    edit: {
      amend: 'Rettifica',
      resume: 'Riprendi la rettifica',
      continue: 'Continua la bozza',
      takeOver: 'Chiudi questa bozza',
    },
    gone: 'Scheda non disponibile',
    goneHint: 'È stata scartata, oppure non è più tra quelle che puoi vedere.',
    goBack: 'Torna indietro',
  },

  versions: {
    received: 'ricevuta {{time}}',
    settles: 'Risolve il conflitto: «{{text}}»',
    showDrafts_one: 'Mostra {{count}} salvataggio in bozza',
    showDrafts_other: 'Mostra {{count}} salvataggi in bozza',
    hideDrafts: 'Nascondi i salvataggi in bozza',
    loading: 'Caricamento delle versioni precedenti…',
    needSignal: 'Qui vedi solo le versioni note a questo telefono. Per le precedenti serve la rete.',
    failed: 'Versioni precedenti non caricate',
  },

  fate: {
    pending: { conflict: 'La tua versione è in conflitto', refused: 'Il tuo invio è stato rifiutato' },
    pendingHint: {
      conflict:
        'La scheda è stata modificata anche da un altro telefono. Le due versioni sono al sicuro: deciderà il coordinatore.',
      refused: 'Quello che hai scritto resta su questo telefono. Avvisa il coordinatore.',
    },
    decided: {
      accepted: 'Il coordinatore ha accettato il tuo invio',
      dismissed: 'Il coordinatore ha archiviato il tuo invio senza applicarlo',
      settled: 'Il coordinatore ha risolto il conflitto',
      superseded: 'Un invio successivo ha sostituito quello rifiutato',
    },
    cause: 'Causa del rifiuto: {{cause}}',
    toReview: {
      conflict: 'Questa scheda ha versioni in conflitto',
      refused: 'Un invio di questa scheda è stato rifiutato',
    },
  },
};
