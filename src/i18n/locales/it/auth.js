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
    unauthenticated: { title: 'La sessione è terminata', message: 'Accedi di nuovo per continuare.' },
  },
  reason: 'Motivo',
  checkAgain: 'Controlla di nuovo',
  unchanged: 'Per ora non è cambiato nulla.',
  backToSignIn: 'Torna all’accesso',
  unsent_one: 'C’è {{count}} elemento da inviare: resta su questo telefono e partirà al tuo prossimo accesso da qui.',
  unsent_other:
    'Ci sono {{count}} elementi da inviare: restano su questo telefono e partiranno al tuo prossimo accesso da qui.',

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
