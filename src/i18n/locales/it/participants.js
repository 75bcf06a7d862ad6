export const scan = {
  title: 'Leggi braccialetto',
  tile: 'Leggi NFC',
  tileHint: 'o cerca il pettorale',
  search: 'Cerca per pettorale',
  searchTitle: 'Cerca atleta',
  again: 'Leggi di nuovo',
  openSettings: 'Attiva NFC',

  waiting: {
    title: 'Avvicina il braccialetto',
    hint: 'Appoggialo sul retro del telefono, in alto, e tienilo fermo un istante.',
  },
  asking: { title: 'Braccialetto letto', hint: 'Non è nell’elenco di questo telefono: ricerca sul server…' },
  unknown: {
    title: 'Braccialetto non riconosciuto',
    hint: 'Non è associato a nessun atleta di questa gara. Cerca per pettorale o per nome.',
  },
  unchecked: {
    title: 'Braccialetto non in elenco',
    hint: 'Non è su questo telefono e il server non è raggiungibile. Cerca per pettorale o per nome.',
  },
  off: { title: 'NFC disattivato', hint: 'Attivalo nelle impostazioni del telefono, oppure cerca per pettorale.' },
  absent: 'Questo telefono non legge i braccialetti NFC.',
  cancelled: { title: 'Lettura interrotta', hint: 'Leggi di nuovo il braccialetto, oppure cerca per pettorale.' },
  timeout: { title: 'Nessun braccialetto rilevato', hint: 'Scosta la manica e appoggia il braccialetto al telefono.' },
  failed: { title: 'Lettura non riuscita', hint: 'Riprova tenendo il braccialetto fermo un po’ più a lungo.' },
};

export const runner = { title: 'Atleta', another: 'Cerca un altro atleta' };

export const care = {
  title: 'Cure precedenti in gara',
  short: 'Precedenti',
  visits_one: '{{count}} intervento',
  visits_other: '{{count}} interventi',
  none: 'Non risultano altri interventi',
  unknownPost: 'Postazione non indicata',
  noComplaint: 'Motivo non indicato',
  nsaid: 'FANS',

  reach: {
    asking: 'Ricerca nelle altre postazioni…',
    server: 'Altre postazioni potrebbero non aver ancora inviato le loro schede.',
    stale: 'Dati delle {{time}}. Potrebbero mancare schede di altre postazioni.',
    phone: 'Solo le schede su questo telefono: quelle di altre postazioni possono mancare.',
    unlinked: 'Paziente non collegato a un iscritto: altre postazioni non consultate.',
  },

  given: {
    title: 'Già somministrato in gara',
    none: 'Non risultano farmaci già dati',
    unknown: 'Farmaci già dati: da verificare',
    partial: 'Già dato (elenco parziale)',
    more: '+{{more}}',
    nsaid: 'Ha già ricevuto un FANS',
    maybeNsaid: 'Verifica che non fosse un FANS',
    askNsaid: 'Chiedi se ha già assunto FANS',
    same: 'Ha già ricevuto questo farmaco',
  },
};

export const history = {
  restricted: 'Anamnesi (riservata)',
  title: 'Anamnesi',
  locked: 'Serve una motivazione',
  openFor: 'Aperta ancora per {{left}}',
  check: 'Anamnesi non consultata',
  declared: 'Allergie in anamnesi',

  access: {
    title: 'Accesso d’emergenza',
    terms:
      'L’anamnesi resta visibile per 15 minuti. Il tuo nome, l’ora e la motivazione vengono registrati in modo permanente.',
    reason: 'Motivo dell’accesso',
    reasons: {
      unconscious: 'Paziente incosciente',
      allergy_check: 'Verifica allergie',
      ongoing_treatment: 'Trattamento in corso',
      other: 'Altro',
    },
    justification: 'Motivazione clinica',
    prompt: 'Quadro clinico e perché serve l’anamnesi',
    toGo_one: 'Ancora {{count}} carattere',
    toGo_other: 'Ancora {{count}} caratteri',
    enough: 'Lunghezza sufficiente',
    tooShort: 'Scrivi almeno {{least}} caratteri.',
    open: 'Apri anamnesi',
    needsSignal: 'L’anamnesi si apre solo con la rete. Chiedi al paziente, o via radio a una postazione con segnale.',
  },

  countdown: 'Si chiude tra',
  notKept: 'Non viene salvata sul telefono.',
  closeNow: 'Chiudi anamnesi',
  expired: 'L’accesso è scaduto. Per rileggere l’anamnesi serve una nuova motivazione.',
  source: 'Dati dichiarati all’iscrizione: se puoi, confermali con il paziente.',
  lists: { allergies: 'Allergie', pathologies: 'Patologie', medications: 'Terapia abituale' },
  nothingDeclared: 'Nulla di dichiarato',
  notCollected: 'Dato non raccolto',
  missing: {
    title: 'Anamnesi non raccolta',
    hint: 'Non significa che non ci siano allergie o patologie: chiedi al paziente o a chi lo accompagna.',
  },
};
