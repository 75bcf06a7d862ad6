export const logs = {
  title: 'Registri',
  latest: 'Ultime attività',
  auditTrail: { title: 'Registro attività', hint: 'Chi ha fatto cosa, e quando' },
  accessLog: {
    title: 'Registro accessi',
    hint: 'Le anamnesi aperte, e perché',
    none: 'Nessuna anamnesi aperta',
    noneHint: 'Ogni accesso d’emergenza compare qui, con la sua motivazione clinica.',
    until: 'aperta fino alle {{time}}',
    tampered: 'Motivazione illeggibile: è stata manomessa',
  },

  filters: { person: 'Persona', action: 'Azione', subject: 'Oggetto', bib: 'Pettorale', dates: 'Periodo' },
  removeFilter: 'Togli il filtro: {{filter}}',
  periods: { today: 'Oggi', yesterday: 'Ieri', week: 'Ultimi 7 giorni', month: 'Ultimi 30 giorni' },
  firstDay: 'Dal',
  lastDay: 'Al',
  noMatch: 'Nessuna voce corrisponde a tutti questi filtri.',
  empty: 'Il registro è vuoto',
  older: 'Mostra le voci precedenti',
  end: 'Non ci sono voci precedenti.',

  entry: 'Voce {{position}}',
  when: 'Quando',
  hash: 'Impronta',
  by: 'Da: {{actor}}',
  erased: 'Account cancellato',
  unidentified: 'Persona non identificata',
  serverCommand: 'Comando sul server',
  unknownAction: 'Azione non riconosciuta',
  unknownKind: 'Oggetto non riconosciuto',
  samePerson: 'Tutte le voci di questa persona',
  sameSubject: 'Tutte le voci su questo oggetto',
  subjectOf: 'L’oggetto della voce {{position}}',

  verifyLogs: {
    title: 'Verifica i registri',
    hint: 'Controlla che nulla sia alterato',
    howTitle: 'Ogni voce sigilla la precedente',
    how: 'Il server ripercorre i due registri dall’inizio e indica la prima voce modificata o rimossa.\nAnnota le impronte finali e conservale fuori dal server: al prossimo controllo riveleranno anche un registro troncato o riscritto per intero.',
    run: 'Verifica',
    passed: {
      title: 'I due registri sono integri',
      message: '{{when}}. Annota i caratteri in grassetto per il prossimo controllo.',
    },
    failed: {
      title: 'Verifica non superata',
      message: '{{when}}. Avvisa chi gestisce il server e fai conservare i backup.',
    },
    checked_one: '{{number}} voce controllata',
    checked_other: '{{number}} voci controllate',
    wholeBefore_one: '{{number}} voce integra prima dell’anomalia',
    wholeBefore_other: '{{number}} voci integre prima dell’anomalia',
    head: 'Impronta finale',
  },

  faults: {
    altered: {
      title: 'La voce {{position}} è stata alterata',
      message: 'Porta la data {{when}} e non corrisponde più alla sua impronta.',
    },
    missing_before: {
      title: 'Mancano voci prima della n. {{position}}',
      message: 'La prima dopo il vuoto porta la data {{when}}.',
    },
    cut_short: { title: 'Il registro è stato troncato', message: 'Manca tutto dalla voce {{position}} in poi.' },
  },

  noted: {
    title: 'Confronta con un controllo passato',
    hint: 'Facoltativo. Bastano i primi 16 caratteri di ogni impronta.',
    auditHead: 'Impronta del registro attività',
    accessLogHead: 'Impronta del registro accessi',
    malformed: 'Inserisci da 16 a 64 caratteri, solo 0–9 e a–f.',
    found: {
      title: 'L’impronta annotata è presente',
      message: 'Fino a quel punto nulla è cambiato da quando l’hai annotata.',
    },
    lost: {
      title: 'Impronta annotata non trovata',
      message:
        'Controlla come l’hai scritta. Se è giusta, da allora il registro è stato alterato, troncato o riscritto.',
    },
  },
};
