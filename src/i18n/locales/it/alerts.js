export const alerts = {
  button: 'Allarme',
  type: { emergency: 'Emergenza', suspend: 'Gara sospesa', resume: 'La gara riprende' },
  kind: { emergency: 'Emergenza', suspend: 'Sospensione', resume: 'Ripresa della gara' },
  someone: 'Una persona della squadra',

  raise: {
    emergency: {
      title: 'Dare l’allarme?',
      hint: 'Tutta la squadra saprà chi sei e dove ti trovi.',
      field: 'Messaggio (facoltativo)',
      placeholder: 'Cosa ti serve. Niente nomi.',
      send: 'Invia allarme',
    },
    suspend: {
      title: 'Sospendere la gara?',
      hint: 'I telefoni suonano e l’inizio turno si blocca. Le cure proseguono.',
      field: 'Motivo',
      placeholder: 'Cosa è successo e cosa devono fare le postazioni.',
      send: 'Sospendi gara',
    },
    resume: {
      title: 'Riprendere la gara?',
      hint: 'I telefoni suonano e l’inizio turno si sblocca.',
      field: 'Messaggio (facoltativo)',
      placeholder: 'Ad esempio, un cambio di percorso o di cancelli orari.',
      send: 'Riprendi gara',
    },
  },
  reasonRequired: 'Scrivi il motivo: lo leggerà tutta la squadra.',
  quickLabel: 'Messaggi pronti',
  quick: {
    aed: 'Serve il DAE',
    doctor: 'Serve un medico',
    ambulance: 'Serve l’ambulanza',
    unconscious: 'Persona incosciente',
  },
  offer: 'Classe {{severity}}: dare l’allarme?',
  notNow: 'Non ora',
  fix: {
    fresh: 'Con la tua posizione, ±{{accuracy}}',
    old: 'Con la tua posizione di {{ago}}',
    none: 'Posizione non rilevata: scrivi dove sei. Puoi già inviare.',
  },

  fallback: {
    notACall: 'L’allarme non chiama il 112/118.',
    call: 'Chiama il {{number}}',
    sms: 'Invia SMS',
    smsTo: 'Al numero {{number}}',
    failed: 'Questo telefono non può farlo. Usa la radio.',
  },

  standing: {
    sending: 'Non ancora inviato',
    undelivered: 'Non inviato: usa la radio',
    refused: 'Rifiutato: usa la radio',
    waiting: 'Inviato, attendi risposta',
    unanswered: 'Nessuno ha risposto: usa la radio',
    ended: 'Non più in corso',
    withdrawn: 'Invio annullato',
  },
  advice: {
    sending: 'Invio in corso.',
    undelivered: 'La squadra non lo sa. Parte da solo appena c’è rete: tieni aperta l’app.',
    waiting: 'Nessuno ha ancora dato il ricevuto.',
    unanswered: 'L’invio è riuscito, ma gli altri telefoni potrebbero essere spenti o senza rete.',
    ended: 'Dalle {{time}}, per decisione di {{name}}.',
    withdrawn: 'Se hai usato la radio o un SMS, dai il contrordine anche lì.',
    nobodyGoing: 'Nessuno sta ancora arrivando.',
    allKnow: 'Hanno risposto tutte le postazioni con personale.',
    radioThem: 'Chiama via radio le postazioni che non hanno risposto.',
  },
  unsent: {
    answer: 'La tua risposta non è partita: comunicala via radio.',
    ending: 'La squadra non sa ancora che l’allarme è rientrato: comunicalo via radio.',
  },

  answer: { going: 'Intervengo io', seen: 'Ricevuto', notGoing: 'Non posso andare' },
  answered: { going: 'In arrivo', seen: 'Ricevuto', silent: 'Non risponde' },
  going: {
    you: 'Stai intervenendo tu',
    youAndOthers_one: 'Intervenite tu e un’altra persona',
    youAndOthers_other: 'Intervenite tu e altre {{count}} persone',
    named: '{{name}} sta arrivando',
    namedAndOthers_one: '{{name}} e un’altra persona stanno arrivando',
    namedAndOthers_other: '{{name}} e altre {{count}} persone stanno arrivando',
  },
  seenBy: 'Ricevuto da {{seen}} su {{team}}',
  noAnswers: 'Nessuna risposta',
  answers: 'Risposte',
  rollCall: 'Chi ha dato il ricevuto',
  waiting_one: 'Un altro allarme',
  waiting_other: 'Altri {{count}} allarmi',

  place: {
    unsent: 'Lanciato senza posizione',
    none: 'Senza posizione: chiedila via radio',
    old: 'Posizione di {{ago}}: verificala via radio',
  },
  showOnMap: 'Mostra sulla mappa',

  end: {
    action: 'Termina allarme',
    short: 'Termina',
    title: 'Terminare l’allarme?',
    message: 'Smette di suonare e sparisce dalla mappa di tutti.',
  },
  withdraw: {
    action: 'Non inviare più',
    title: 'Rinunciare all’invio?',
    message: 'Resta nell’elenco, ma non suonerà al ritorno della rete.',
  },

  followUp: {
    channel: 'Aggiornamenti sugli allarmi',
    unhelped: 'Nessuno sta arrivando: usa la radio',
    ended: 'Allarme rientrato',
    standDown: 'L’allarme di {{name}} non è più in corso.',
  },

  banner: {
    suspended: 'Gara sospesa dalle {{time}}',
    own: { emergency: 'Il tuo allarme', suspend: 'Il tuo avviso di sospensione', resume: 'Il tuo avviso di ripresa' },
    several: '{{count}} allarmi in corso',
  },

  list: {
    title: 'Allarmi',
    empty: 'Nessun allarme',
    emptyHint: 'Il pulsante rosso in alto avvisa tutta la squadra. Allarmi e sospensioni restano qui.',
    noneOpen: 'Nessuno in corso',
    open_one: '{{count}} in corso',
    open_other: '{{count}} in corso',
    gone: 'Questo allarme non è più sul telefono',
  },

  pocket: {
    title: 'Allarmi su questo telefono',
    state: {
      ready: { title: 'Questo telefono suonerà', detail: 'Anche in tasca' },
      offDuty: { title: 'Suona solo ad app aperta', detail: 'Inizia il turno o renditi reperibile' },
      lapsed: { title: 'Suona solo ad app aperta', detail: 'In servizio oltre l’orario? Renditi reperibile' },
      closed: { title: 'Suona solo ad app aperta', detail: 'La gara è finita' },
      muted: { title: 'Questo telefono non suonerà', detail: 'Consenti le notifiche e i loro suoni' },
      maySleep: { title: 'In tasca non suonerà', detail: 'Consenti la posizione: tiene attiva l’app' },
      cutOff: { title: 'Gli allarmi non ti arrivano', detail: 'Tieni accesa la radio' },
    },
    onCall: 'Reperibile',
    goOnCall: 'Renditi reperibile',
    goOffCall: 'Termina reperibilità',
    allow: { muted: 'Consenti le notifiche', maySleep: 'Consenti la posizione' },
    about: {
      onDuty: 'In turno o in reperibilità il telefono suona anche a schermo spento e la squadra ti vede sulla mappa.',
      onCall: 'Renditi reperibile se non puoi iniziare il turno: non viene registrato alcun turno.',
      deaf: 'Senza turno né reperibilità, a schermo spento gli allarmi non arrivano. Lo stesso se forzi la chiusura dell’app.',
      volume: 'Tieni alto il volume e disattiva Silenzioso e Non disturbare.',
    },
    channel: 'Turno e reperibilità',
    lapsed:
      'L’orario di gara è finito: il telefono non condivide più la posizione e non suona in tasca. Se sei ancora in servizio, renditi reperibile.',
    awake: 'Ricevi gli allarmi e condividi la tua posizione',
  },
};
