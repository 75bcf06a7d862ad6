export const settings = {
  title: 'Impostazioni',
  language: 'Lingua',
  licence: 'N. iscrizione all’albo',
  signOut: 'Esci',
  signOutQuestion: 'Uscire dall’account?',
  signOutClears: 'I dati delle gare vengono rimossi da questo telefono e scaricati di nuovo al prossimo accesso.',
  signOutOffline:
    'Il server non è raggiungibile: nessuno potrà accedere da questo telefono finché non torna il segnale.',
};
