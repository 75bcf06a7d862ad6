export const checklists = {
  title: 'Checklist',
  heading: 'Controllo materiale',
  hint: 'Spunta ciò che è presente e funziona. Le voci senza spunta vengono segnalate al coordinatore.',
  progress: '{{checked}} di {{total}}',
  addNote: 'Aggiungi una nota: {{label}}',
  noteOn: 'Nota: {{label}}',
  notePrompt: 'Che cosa manca o non va',
  submit: 'Invia checklist',
  stored: 'Checklist registrata',
  repeat: 'Ripeti il controllo',
  complete: 'Checklist completa',
  incomplete: 'Checklist incompleta',
  banner_one: 'Checklist incompleta',
  banner_other: 'Checklist incomplete: {{count}}',
  missing_one: '{{count}} voce senza spunta',
  missing_other: '{{count}} voci senza spunta',
  unticked: 'Senza spunta: {{label}}',
  notInOrder: 'Mancante o non in ordine',
  inOrder: 'In ordine',
  removedItem: 'Voce non più in elenco',
  tellByRadio: 'Il coordinatore la riceverà quando torna la rete. Se manca qualcosa di importante, avvisa via radio.',

  confirm: {
    message: 'La checklist risulterà incompleta e il coordinatore riceverà subito un avviso.',
    send: 'Invia incompleta',
    back: 'Torna al controllo',
  },
  delivery: { sent: 'Inviata', waiting: 'Da inviare', refused: 'Rifiutata dal server' },
  tile: { due: 'Da fare', begun: 'In corso: {{checked}} di {{total}}', done: 'Completata alle {{time}}' },

  noStation: {
    title: 'Non hai una postazione',
    hint: 'La checklist dipende dal tipo di postazione. Chiedi al coordinatore di assegnartene una.',
  },
  noTemplate: {
    title: 'Nessuna checklist da compilare',
    hint: 'Il coordinatore non ne ha preparata una per questo tipo di postazione.',
  },

  review: {
    by: 'Compilata da',
    mended: 'Un controllo successivo è completo',
    noteHint: 'Se hai provveduto, scrivi come nella nota.',
  },
};
