export const interventions = {
  class: 'Class {{severity}}',
  nothingYet: 'Nothing filled in yet',

  strip: {
    waiting: 'to send',
    sent: 'sent',
    sentBy: 'sent by {{name}}',
    refused: 'refused',
    conflict: 'in conflict',
    openFor: 'open for {{duration}}',
    noLocation: 'no location',
    unfinished: { amend: 'amendment unfinished', takeover: 'closing unfinished' },
  },

  quoted: '“{{text}}”',

  pull: {
    downloading: 'Downloading the event’s data…',
    notDownloaded: 'The event’s data is not here yet',
    partial: 'Partial list: the download has not finished',
    asOf: 'Last updated: {{time}}',
  },

  list: {
    title: 'Interventions',
    scope: { all: 'All stations', post: 'Mine and those of {{post}}', own: 'Mine' },
    search: 'Bib or name',
    byStatus: 'Filter by status',
    byClass: 'Filter by class',
    status: { all: 'All', draft: 'Drafts', closed: 'Closed', amended: 'Amended' },
    new: 'New intervention',
    empty: 'No interventions yet',
    emptyHint: 'Tap “New intervention” to open the first record. It works without signal too.',
    noMatch: 'No record matches',
    noMatchHint: 'Check the bib or the name, or clear the filters.',
    showAll: 'Show all records',
  },

  page: {
    title: 'Intervention',
    trendSign: 'Sign in the chart',
    careBegan: 'Care began',
    profession: 'Profession',
    postRemoved: 'No longer listed',
    accuracy: 'Accuracy',
    edit: {
      amend: 'Amend',
      resume: 'Resume the amendment',
      continue: 'Continue the draft',
      takeOver: 'Close this draft',
    },
    gone: 'Record not available',
    goneHint: 'It was discarded, or is no longer among those you can see.',
    goBack: 'Go back',
  },

  versions: {
    received: 'received {{time}}',
    settles: 'Settles the conflict: “{{text}}”',
    showDrafts_one: 'Show {{count}} draft save',
    showDrafts_other: 'Show {{count}} draft saves',
    hideDrafts: 'Hide the draft saves',
    loading: 'Loading earlier versions…',
    needSignal: 'These are only the versions this phone knows. Earlier ones need signal.',
    failed: 'Earlier versions did not load',
  },

  fate: {
    pending: { conflict: 'Your version is in conflict', refused: 'What you sent was refused' },
    pendingHint: {
      conflict: 'The record was also changed on another phone. Both versions are safe: the coordinator will decide.',
      refused: 'What you wrote stays on this phone. Let the coordinator know.',
    },
    decided: {
      accepted: 'The coordinator accepted what you sent',
      dismissed: 'The coordinator dismissed what you sent',
      settled: 'The coordinator settled the conflict',
      superseded: 'A later save replaced the refused one',
    },
    cause: 'Why it was refused: {{cause}}',
    toReview: { conflict: 'This record has conflicting versions', refused: 'A save of this record was refused' },
  },
};
