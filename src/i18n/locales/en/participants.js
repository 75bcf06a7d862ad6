export const scan = {
  title: 'Scan wristband',
  tile: 'Scan NFC',
  tileHint: 'or search by bib',
  search: 'Search by bib',
  searchTitle: 'Find a participant',
  again: 'Scan again',
  openSettings: 'Turn NFC on',

  waiting: {
    title: 'Hold the wristband close',
    hint: 'Rest it on the back of the phone, near the top, and keep it still for a moment.',
  },
  asking: { title: 'Wristband read', hint: 'It is not on this phone’s list. Asking the server…' },
  unknown: {
    title: 'Unknown wristband',
    hint: 'It belongs to no participant of this event. Search by bib or by name.',
  },
  unchecked: {
    title: 'Wristband not on the list',
    hint: 'It is not on this phone, and the server cannot be reached. Search by bib or by name.',
  },
  off: { title: 'NFC is off', hint: 'Turn it on in the phone’s settings, or search by bib.' },
  absent: 'This phone cannot read NFC wristbands.',
  cancelled: { title: 'Scan stopped', hint: 'Scan the wristband again, or search by bib.' },
  timeout: { title: 'No wristband detected', hint: 'Pull the sleeve back and rest the wristband on the phone.' },
  failed: { title: 'The scan failed', hint: 'Try again, keeping the wristband still a little longer.' },
};

export const runner = { title: 'Participant', another: 'Find another participant' };

export const care = {
  title: 'Earlier care in this race',
  short: 'Seen before',
  visits_one: '{{count}} intervention',
  visits_other: '{{count}} interventions',
  none: 'No other intervention on record',
  unknownPost: 'Station not recorded',
  noComplaint: 'Complaint not recorded',
  nsaid: 'NSAID',

  reach: {
    asking: 'Checking the other posts…',
    server: 'Other posts may not have sent their records yet.',
    stale: 'As of {{time}}. Records from other posts may be missing.',
    phone: 'Only the records on this phone: those of other posts may be missing.',
    unlinked: 'Not linked to a participant, so other posts cannot be checked.',
  },

  given: {
    title: 'Already given in this race',
    none: 'No earlier drug on record',
    unknown: 'Earlier drugs: not checked',
    partial: 'Already given (partial list)',
    more: '+{{more}}',
    nsaid: 'Has already had an NSAID',
    maybeNsaid: 'Check that this was not an NSAID',
    askNsaid: 'Ask if they have had an NSAID',
    same: 'Has already had this drug',
  },
};

export const history = {
  restricted: 'Medical history (restricted)',
  title: 'Medical history',
  locked: 'Needs a justification',
  openFor: 'Open for another {{left}}',
  check: 'Medical history not opened',
  declared: 'Allergies in the medical history',

  access: {
    title: 'Emergency access',
    terms:
      'The history stays visible for 15 minutes. Your name, the time and your justification are logged permanently.',
    reason: 'Reason for access',
    reasons: {
      unconscious: 'Unconscious patient',
      allergy_check: 'Allergy check',
      ongoing_treatment: 'Ongoing treatment',
      other: 'Other',
    },
    justification: 'Clinical justification',
    prompt: 'The clinical picture, and why you need the history',
    toGo_one: '{{count}} more character',
    toGo_other: '{{count}} more characters',
    enough: 'Long enough',
    tooShort: 'Write at least {{least}} characters.',
    open: 'Open history',
    needsSignal: 'A history opens only with a connection. Ask the patient, or radio a post that has signal.',
  },

  countdown: 'Closes in',
  notKept: 'It is not saved on the phone.',
  closeNow: 'Close history',
  expired: 'The access has expired. Reading the history again takes a new justification.',
  source: 'As declared at registration. Confirm it with the patient if you can.',
  lists: { allergies: 'Allergies', pathologies: 'Conditions', medications: 'Usual medication' },
  nothingDeclared: 'Nothing declared',
  notCollected: 'Not collected',
  missing: {
    title: 'No history was collected',
    hint: 'That does not mean no allergies or conditions. Ask the patient, or whoever is with them.',
  },
};
