export const settings = {
  title: 'Impostazioni',
  language: 'Lingua',
  licence: 'N. iscrizione all’albo',
  signOut: 'Esci',
  signOutQuestion: 'Uscire dall’account?',
  signOutClears: 'I dati delle gare vengono rimossi da questo telefono e scaricati di nuovo al prossimo accesso.',
  signOutOffline:
    'Il server non è raggiungibile: nessuno potrà accedere da questo telefono finché non torna il segnale.',
  accountAndPrivacy: 'Account e privacy',
  version: 'Staffetta, versione {{version}}',
  nameHint: 'Solo un amministratore può correggere il nome.',

  password: {
    title: 'Cambia password',
    current: 'Password attuale',
    wrong: 'Non è la tua password attuale.',
    signsOut: 'Questo telefono resta connesso; gli altri vengono disconnessi.',
    done: 'Password cambiata',
  },

  erasure: {
    title: 'Cancellazione dati',
    goesTitle: 'Cosa viene cancellato',
    goes: 'Nome, e-mail, qualifica, numero di iscrizione, password, telefoni, ultima posizione e coordinate dei turni. Esci da ogni squadra e non puoi più accedere.',
    staysTitle: 'Cosa resta per legge',
    stays:
      'Le tue schede e i tuoi allarmi, con il loro luogo; gli orari dei turni, le checklist e le voci dei registri. Non saranno più collegati al tuo account.',
    sendFirst:
      'Invia tutto prima di chiedere la cancellazione: dopo, da questo telefono non potrà partire più nulla a tuo nome.',
    seeUnsent: 'Vedi cosa è in attesa',
    request: 'Richiedi la cancellazione',
    ask: {
      question: 'Richiedere la cancellazione dei tuoi dati?',
      message: 'Deciderà un amministratore. Una volta eseguita, la cancellazione è definitiva.',
      confirm: 'Invia la richiesta',
    },
    state: { open: 'Richiesta inviata', refused: 'Richiesta rifiutata', done: 'Dati cancellati' },
    meanwhile:
      'Un amministratore deve ancora decidere. Fino ad allora puoi lavorare come sempre; a cancellazione eseguita la sessione si chiude.',
  },
};
