export const logs = {
  title: 'Logs',
  latest: 'Latest activity',
  auditTrail: { title: 'Audit trail', hint: 'Who did what, and when' },
  accessLog: {
    title: 'Access log',
    hint: 'Medical histories opened, and why',
    none: 'No history has been opened',
    noneHint: 'Each emergency access shows here, with its justification.',
    until: 'open until {{time}}',
    tampered: 'Justification unreadable: it was tampered with',
  },

  filters: { person: 'Person', action: 'Action', subject: 'Subject', bib: 'Bib', dates: 'Dates' },
  removeFilter: 'Remove the filter: {{filter}}',
  periods: { today: 'Today', yesterday: 'Yesterday', week: 'Last 7 days', month: 'Last 30 days' },
  firstDay: 'From',
  lastDay: 'To',
  noMatch: 'No entry matches all of these filters.',
  empty: 'The log has no entries',
  older: 'Show older entries',
  end: 'There are no older entries.',

  entry: 'Entry {{position}}',
  when: 'When',
  hash: 'Hash',
  by: 'By: {{actor}}',
  erased: 'Erased account',
  unidentified: 'Unidentified person',
  serverCommand: 'A command on the server',
  unknownAction: 'Unrecognised action',
  unknownKind: 'Unrecognised subject',
  samePerson: 'Everything by this person',
  sameSubject: 'Everything about this subject',
  subjectOf: 'The subject of entry {{position}}',

  verifyLogs: {
    title: 'Verify the logs',
    hint: 'Check that nothing was altered',
    howTitle: 'Each entry seals the one before',
    how: 'The server goes through both logs from the start, and names the first entry that was changed or removed.\nNote down the head hashes that it shows, somewhere away from the server. With them, a later check also finds a log that was cut short or rewritten whole.',
    run: 'Verify',
    passed: { title: 'Both logs are intact', message: '{{when}}. Note down the digits in bold for your next check.' },
    failed: {
      title: 'The check failed',
      message: '{{when}}. Tell whoever runs the server, and have the backups kept.',
    },
    checked_one: '{{number}} entry checked',
    checked_other: '{{number}} entries checked',
    wholeBefore_one: '{{number}} intact entry before the break',
    wholeBefore_other: '{{number}} intact entries before the break',
    head: 'Head hash',
  },

  faults: {
    altered: {
      title: 'Entry {{position}} was altered',
      message: 'It is dated {{when}}, and no longer matches its hash.',
    },
    missing_before: {
      title: 'Entries are missing before entry {{position}}',
      message: 'The first one after the gap is dated {{when}}.',
    },
    cut_short: { title: 'The log was cut short', message: 'Everything from entry {{position}} on is gone.' },
  },

  noted: {
    title: 'Compare with an earlier check',
    hint: 'Optional. The first 16 digits of each hash are enough.',
    auditHead: 'Noted hash of the audit trail',
    accessLogHead: 'Noted hash of the access log',
    malformed: 'Enter 16 to 64 characters, using only 0–9 and a–f.',
    found: { title: 'Your noted hash is there', message: 'Nothing up to it has changed since you noted it.' },
    lost: {
      title: 'Your noted hash was not found',
      message: 'Check how you typed it. If it is right, the log has been altered, cut short or rewritten since.',
    },
  },
};
