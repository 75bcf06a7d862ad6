export const auth = {
  signIn: 'Accedi',
  email: 'E-mail',
  password: 'Password',
  emailMissing: 'Inserisci la tua e-mail.',
  passwordMissing: 'Inserisci la password.',
  needsSignal: 'Per accedere serve la connessione. Dopo, Staffetta funziona anche senza.',
  throttled: 'Troppi tentativi',
  retryIn_one: 'Riprova tra {{count}} minuto.',
  retryIn_other: 'Riprova tra {{count}} minuti.',

  fullName: 'Nome e cognome',
  fullNameMissing: 'Inserisci nome e cognome.',
  newPassword: 'Nuova password',
  passwordRule: 'Usa almeno {{min}} caratteri.',

  register: {
    title: 'Richiedi un account',
    intro: 'Riservato al personale sanitario. Un amministratore verifica ogni richiesta.',
    profession: 'Qualifica',
    professionMissing: 'Scegli la tua qualifica.',
    licenceHint: 'Indica anche l’ordine o la provincia.',
    licenceMissing: 'Medici e infermieri devono indicare il numero di iscrizione.',
    send: 'Invia la richiesta',
    samePassword: 'Per usare la stessa e-mail, lascia questa password.',
    again: 'Correggi e invia di nuovo',
  },

  reset: {
    link: 'Password dimenticata?',
    title: 'Reimposta la password',
    ask: 'Chiedi un codice a un amministratore',
    intro: 'Vale una sola volta, entro 24 ore. Non riceverai e-mail.',
    code: 'Codice di recupero',
    codeHint: 'Otto tra lettere e cifre, come 7K2M-9QXD.',
    codeMissing: 'Inserisci il codice avuto dall’amministratore.',
    wrongCode: 'Il codice è errato, già usato o scaduto. Controlla anche l’e-mail, o chiedine uno nuovo.',
    signsOut: 'L’account verrà disconnesso da tutti i telefoni. Ciò che non è stato inviato resta dov’è.',
    send: 'Imposta la nuova password',
    done: 'Password impostata. Accedi con quella nuova.',
  },

  standing: {
    account_pending: {
      title: 'In attesa di approvazione',
      message: 'Un amministratore deve ancora verificare la tua richiesta. Potrai accedere appena sarà approvata.',
    },
    account_rejected: {
      title: 'Richiesta respinta',
      message: 'Se pensi che sia un errore, contatta un amministratore.',
    },
    account_suspended: {
      title: 'Account sospeso',
      message: 'Potrai accedere quando un amministratore avrà riattivato il tuo account.',
    },
    account_erased: {
      title: 'Il tuo account è stato cancellato',
      message:
        'Schede e registri restano per obbligo di legge, senza il tuo nome. Per tornare in servizio richiedi un nuovo account.',
    },
    unauthenticated: { title: 'La sessione è terminata', message: 'Accedi di nuovo per continuare.' },
  },
  reason: 'Motivo',
  checkAgain: 'Controlla di nuovo',
  unchanged: 'Per ora non è cambiato nulla.',
  backToSignIn: 'Torna all’accesso',
  unsent_one: 'C’è {{count}} elemento da inviare: resta su questo telefono e partirà al tuo prossimo accesso da qui.',
  unsent_other:
    'Ci sono {{count}} elementi da inviare: restano su questo telefono e partiranno al tuo prossimo accesso da qui.',
  unsent_account_erased_one: '{{count}} elemento non è stato inviato e non potrà più esserlo. Avvisa il coordinatore.',
  unsent_account_erased_other:
    '{{count}} elementi non sono stati inviati e non potranno più esserlo. Avvisa il coordinatore.',

  storage: {
    storage_unreadable: {
      title: 'I dati su questo telefono non sono leggibili',
      message:
        'Sblocca il telefono e riprova, oppure riavvialo. Non disinstallare l’app: perderesti ciò che non è stato inviato.',
    },
    storage_newer: {
      title: 'Aggiorna Staffetta',
      message:
        'I dati su questo telefono sono stati salvati da una versione più recente. Installa l’aggiornamento senza disinstallare l’app.',
    },
  },
};
