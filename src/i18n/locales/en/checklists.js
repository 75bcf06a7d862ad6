export const checklists = {
  title: 'Checklist',
  heading: 'Equipment check',
  hint: 'Tick what is there and working. Anything left unticked is reported to the coordinator.',
  progress: '{{checked}} of {{total}}',
  addNote: 'Add a note: {{label}}',
  noteOn: 'Note: {{label}}',
  notePrompt: 'What is missing or wrong',
  submit: 'Submit checklist',
  stored: 'Checklist recorded',
  repeat: 'Check again',
  complete: 'Checklist complete',
  incomplete: 'Checklist incomplete',
  banner_one: 'Incomplete checklist',
  banner_other: 'Incomplete checklists: {{count}}',
  missing_one: '{{count}} item unticked',
  missing_other: '{{count}} items unticked',
  unticked: 'Unticked: {{label}}',
  notInOrder: 'Missing or not in order',
  inOrder: 'In order',
  removedItem: 'An item no longer on the list',
  tellByRadio: 'The coordinator will get it when the signal is back. If anything important is missing, use the radio.',

  confirm: {
    message: 'The checklist will be marked incomplete, and the coordinator notified at once.',
    send: 'Submit incomplete',
    back: 'Keep checking',
  },
  delivery: { sent: 'Sent', waiting: 'Waiting to be sent', refused: 'Refused by the server' },
  tile: { due: 'To do', begun: 'Under way: {{checked}} of {{total}}', done: 'Completed at {{time}}' },

  noStation: {
    title: 'You have no station',
    hint: 'The checklist depends on the type of station. Ask the coordinator to assign you one.',
  },
  noTemplate: {
    title: 'No checklist to fill in',
    hint: 'The coordinator has not prepared one for this type of station.',
  },

  review: {
    by: 'Checked by',
    mended: 'A later check is complete',
    noteHint: 'If you have dealt with it, say how in the note.',
  },
};
