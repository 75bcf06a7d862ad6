export const admin = {
  title: 'Amministrazione',
  readOnly: 'Sola lettura',
  nothingToDo: 'Nulla in sospeso',
  account: 'Account',
  registered: 'Registrazione',
  activity: 'Vedi le sue attività',
  reasonMissing: 'Indica il motivo.',
  status: { pending: 'In attesa', approved: 'Attivo', suspended: 'Sospeso', rejected: 'Respinto' },

  roles: {
    operator: 'Lavora in gara e registra gli interventi',
    coordinator: 'Organizza le gare e ne vede tutte le schede',
    admin: 'Gestisce gli account e consulta i registri',
    auditor: 'Consulta soltanto i registri',
  },

  registrations: {
    tile: 'Registrazioni',
    count_one: '{{number}} da approvare',
    count_other: '{{number}} da approvare',
    none: 'Nessuno è in attesa',
    noneHint: 'Il personale chiede un account dalla schermata di accesso: le richieste arrivano qui.',
  },

  users: {
    tile: 'Utenti',
    count_one: '{{number}} account',
    count_other: '{{number}} account',
    search: 'Nome, e-mail o n. albo',
    show: 'Account da mostrare',
    filters: { all: 'Tutti', approved: 'Attivi', suspended: 'Sospesi', rejected: 'Respinti' },
    noneHint: 'Cambia il filtro o digita meno lettere.',
  },

  erasureRequests: {
    tile: 'Cancellazioni',
    title: 'Richieste di cancellazione',
    count_one: '{{number}} da evadere',
    count_other: '{{number}} da evadere',
    none: 'Nessuna richiesta',
    noneHint: 'Ognuno può inviarla dalle Impostazioni. Per chi non può accedere, inseriscila tu dal suo account.',
    at: { open: 'Richiesta', done: 'Eseguita', refused: 'Rifiutata' },
  },

  uncoordinatedEvents: {
    tile: 'Coordinatori',
    title: 'Gare senza coordinatore',
    count_one: '{{number}} gara scoperta',
    count_other: '{{number}} gare scoperte',
    none: 'Ogni gara ha un coordinatore',
    noneHint: 'Una gara compare qui quando il suo ultimo coordinatore viene sospeso, cancellato o cambia ruolo.',
  },

  phones: {
    title: 'Telefoni connessi',
    none: 'Nessun telefono è connesso.',
    unnamed: 'Telefono',
    times: 'Ultimo uso: {{seen}}\nAccesso: {{since}}',
    signOut: 'Disconnetti: {{phone}}',
    signOutAll: 'Disconnetti tutti',
  },

  code: {
    until: 'Monouso · scadenza: {{when}}',
    hint: 'Comunicalo adesso: non verrà più mostrato. Va inserito in «{{link}}», nella schermata di accesso.',
  },

  verbs: {
    approve: { title: 'Approva con un ruolo', confirm: 'Approva', done: 'Ora {{name}} può accedere' },
    role: { title: 'Cambia ruolo', confirm: 'Salva', done: 'Ruolo cambiato' },
    rename: {
      title: 'Correggi il nome',
      message: 'Compare in tutte le sue schede e voci dei registri, anche passate.',
      done: 'Nome salvato',
    },
    reject: {
      title: 'Respingi la registrazione',
      message: 'Leggerà il motivo quando proverà ad accedere; potrà correggere i dati e ripetere la richiesta.',
      label: 'Motivo',
      confirm: 'Respingi',
      done: 'Registrazione respinta',
    },
    suspend: {
      title: 'Sospendi l’account',
      question: 'Sospendere {{name}}?',
      message:
        'Il server smette subito di rispondere ai suoi telefoni. Ciò che non ha inviato resta lì finché non riattivi l’account.',
      confirm: 'Sospendi',
      done: 'Account sospeso',
    },
    restore: {
      title: 'Riattiva l’account',
      question: 'Riattivare l’account di {{name}}?',
      message: 'Potrà accedere di nuovo, con lo stesso ruolo e le stesse gare.',
      confirm: 'Riattiva',
      done: 'Account riattivato',
    },
    'reset-code': {
      title: 'Genera codice di recupero',
      question: 'Generare un codice per {{name}}?',
      message:
        'Chi ha il codice può cambiare la password di questo account: accertati di chi lo chiede. Sostituisce ogni codice precedente.',
      confirm: 'Genera il codice',
    },
    'sign-out': {
      question_one: 'Disconnettere {{name}} da questo telefono?',
      question_other: 'Disconnettere {{name}} da {{count}} telefoni?',
      message:
        'Appena ha segnale, il telefono elimina i dati delle gare. Ciò che non è stato inviato resta lì, protetto, fino al suo prossimo accesso.',
      confirm: 'Disconnetti',
      done: 'Disconnessione eseguita',
    },
    'erasure-request': {
      title: 'Avvia la cancellazione dati',
      question: 'Inserire una richiesta per {{name}}?',
      message: 'Serve per chi te l’ha chiesto fuori dall’app. Nulla viene cancellato finché non la esegui.',
      confirm: 'Inserisci la richiesta',
    },
    'carry-out': {
      title: 'Cancella l’account',
      message:
        'Dati personali, telefoni e posizioni vengono cancellati, e la persona esce da ogni squadra. Ciò che non ha ancora inviato non potrà più partire. L’operazione è definitiva.',
      label: 'Cosa resta e perché',
      suggestion: 'Schede cliniche e registri restano per obbligo di legge, scollegati dall’account.',
      confirm: 'Cancella definitivamente',
      done: 'Account cancellato',
    },
    refuse: {
      title: 'Rifiuta la cancellazione',
      message: 'Leggerà il motivo nelle sue Impostazioni e potrà ripetere la richiesta.',
      label: 'Motivo',
      confirm: 'Rifiuta',
      done: 'Cancellazione rifiutata',
    },
    appoint: {
      title: 'Nomina un coordinatore',
      none: 'Nessun coordinatore attivo',
      noneHint: 'Prima assegna il ruolo a qualcuno, dalla sezione Utenti.',
      question: 'Nominare {{name}}?',
      message: 'Coordinerà «{{event}}» e ne vedrà tutte le schede.',
      confirm: 'Nomina',
      done: 'Ora {{name}} coordina «{{event}}»',
    },
  },
};
