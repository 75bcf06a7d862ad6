export const editor = {
  title: {
    new: 'New intervention',
    draft: 'Intervention',
    takeover: 'Intervention',
    amend: 'Amendment',
  },
  saveDraft: 'Save draft',
  close: 'Close record',
  more: 'More…',
  notesPrompt: 'History, examination, progress',
  notSaved: 'Latest changes not saved',
  tierTooLow: 'A {{tier}} cannot hold {{parts}}. Remove them first.',
  listFull: 'This list has reached its {{limit}} entries. Carry on in a new record.',

  missing: {
    complaint: 'Choose the complaint.',
    schwellnus: 'Choose the severity class.',
    outcome: 'Choose the outcome.',
    vitals: 'Enter at least one vital sign.',
    reason: 'Say why you are amending the record.',
  },

  done: {
    saved: 'Draft saved',
    closed: 'Record closed',
    amended: 'Amendment saved',
    discarded: 'Draft discarded',
  },

  unfinished: {
    amend: 'The record is not amended yet. Your changes wait on this phone.',
    takeover: 'The record is not closed yet. Your changes wait on this phone.',
  },

  discard: {
    title: 'Discard this draft?',
    message: 'It leaves the list of interventions and cannot be reopened.',
    confirm: 'Discard draft',
  },

  leaveUnsaved: {
    title: 'Leave without saving?',
    message: 'The phone could not save your latest changes. If you leave now, they are lost.',
    confirm: 'Leave anyway',
  },

  deceased: {
    title: 'Record a death?',
    message: 'The outcome of this intervention will be “Deceased”.',
    confirm: 'Confirm death',
  },

  amend: {
    save: 'Save amendment',
    prompt: 'E.g. wrong outcome',
    hint: 'This makes a new version. The earlier one is kept.',
    unchanged: 'Nothing has changed, so there is nothing to amend.',
  },

  takeover: {
    title: 'A colleague’s draft',
    message: 'Your changes count only once you close it. The closing will carry your name.',
  },

  menu: {
    title: 'More options',
    settings: 'Language and settings',
  },

  classes: {
    open: 'Definitions',
    title: 'Severity classes',
  },

  patient: {
    search: 'Search by name',
    searchHint: 'or add without a bib',
    roster: 'Start list',
    changeBib: 'Change bib {{bib}}',
    unlisted: 'Not on the start list',
    nowListed: 'Now on the start list',
    link: 'Tap to link',
    keptAsTyped: 'Kept as you type it',
    removed: 'The record keeps the bib',
    descriptionPrompt: 'E.g. man, about 50, red jacket',
    linkLater: 'You can link the record to a bib later.',
  },

  details: {
    title: 'Further details',
    optional: 'All optional',
    prompt: 'Allergies, care refused, complaint details',
    transferPrompt: 'Hospital and vehicle, allergies, care refused',
    hospital: 'Where the patient is taken',
    transferVehicle: 'Call sign, or air ambulance',
    allergies: 'As the patient tells them',
    complaintNote: 'What happened, and when',
    careRefused: 'The patient refuses care or transport.',
  },

  place: {
    title: 'Time and location',
    onClosing: 'When the record is closed',
    clearEnd: 'Clear the end time',
    endsFirst: 'The end cannot come before the start. The time is unchanged.',
    taken: 'Location taken',
    searching: 'Finding the location',
    searchingHint: 'Carry on. A fix within 20 seconds is added even if you have closed the record.',
    missing: 'Location missing',
    savesAnyway: 'The record is saved all the same, and flagged for the coordinator.',
    openSettings: 'Turn it on for the next records',
    short: {
      searching: 'finding location…',
      fix: 'location ±{{accuracy}}',
      taken: 'location taken',
      denied: 'location denied',
      disabled: 'location off',
      unavailable: 'GPS unavailable',
      timeout: 'no GPS signal',
      unknown: 'location missing',
    },
    cause: {
      denied: 'Staffetta is not allowed to use the location.',
      disabled: 'Location is turned off on this phone.',
      unavailable: 'The phone could not tell where it is.',
      timeout: 'No GPS signal came within 20 seconds.',
      unknown: 'There was no fix when the record was opened.',
    },
  },

  vitals: {
    add: 'Add reading',
    edit: 'Edit reading',
    removed: 'Reading removed',
    new: 'New reading',
    time: 'Time of the reading',
    tapToEdit: 'Tap a row to edit',
    afterEffort: 'Just after effort, values may be out of range. Repeat at rest.',
    mark: 'Absent or no value…',
    marks: 'In place of a number',
    marksHint: 'Tap the signs that it applies to.',
    invalid: {
      out_of_range: 'enter a value from {{min}} to {{max}}.',
      no_pulse: 'for no pulse, tap “$t(editor.vitals.mark)”.',
      not_whole: 'enter a whole number from {{min}} to {{max}}.',
      above_systolic: 'it cannot be above the systolic.',
    },
  },

  injuries: {
    add: 'Add injury',
    edit: 'Edit injury',
    removed: 'Injury removed',
    whichSide: 'Which side of the patient?',
    optionalSide: 'Side (optional)',
  },

  treatments: {
    add: 'Add treatment',
    edit: 'Edit treatment',
    removed: 'Treatment removed',
    added: 'Added: {{name}}',
    describe: 'Choose a treatment or describe it.',
  },

  pathologies: {
    add: 'Add diagnosis',
    edit: 'Edit diagnosis',
    removed: 'Suspected diagnosis removed',
    regionPrompt: 'Optional',
  },

  medications: {
    add: 'Add drug',
    edit: 'Edit drug',
    removed: 'Drug removed',
    allergiesUnknown: 'Allergies not recorded here',
    earlierAllergies: 'Allergies on an earlier record',
    askAllergies: 'Ask the patient and note the answer',
    search: 'Name, brand or ATC code',
    choose: 'Choose a drug from the list, or enter another with its 7-character ATC code.',
    notFound: 'Not in the formulary',
    notFoundHint: 'You can still record it, as another drug.',
    byHand: 'Another drug, with its ATC code',
    other: 'Another drug',
    formulary: 'Formulary',
    name: 'Name of the drug',
    codeHint: 'It is in the product information, like N02BE01.',
    codeMalformed: 'An ATC code has 7 characters: a letter, 2 digits, 2 letters and 2 digits, like N02BE01.',
    asTreatment: 'No code? Record it as a treatment',
    nsaid: 'NSAID: during a race, mind the risk of kidney injury and hyponatraemia.',
    doseMissing: 'Enter the dose given.',
    doseRange: 'Enter a dose above 0, up to 100000.',
    unitMissing: 'Choose the unit.',
    routeMissing: 'Choose the route.',
  },
};
