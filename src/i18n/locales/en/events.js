export const events = {
  title: 'Events',
  loading: 'Looking for your events…',
  none: 'No events assigned',
  noneHint: 'An event appears here as soon as its coordinator adds you to the staff.',
  refresh: 'Refresh',
  listedAt: 'List last updated: {{when}}',
  today: 'Today',
  downloaded: 'On this phone: works offline',
  notDownloaded: 'Open it once with signal to download it',
};

export const home = {
  newIntervention: 'New intervention',
  noStation: 'No station assigned',
  anywhere: 'You can record from anywhere on the course',
  notDownloaded: 'Event not downloaded yet',
  recordAnyway: 'You can already record interventions',
  interventions: 'Interventions',
  today: '{{total}} today',
  drafts_one: '{{count}} draft',
  drafts_other: '{{count}} drafts',
  toReview: 'To review',
  open_one: '{{count}} open',
  open_other: '{{count}} open',
  nothingOpen: 'Nothing open',
  unfinished: 'To finish',
  more: 'More',
  showAll: 'Show all {{total}}',
  unassigned: {
    title: 'You are no longer on this event’s staff',
    message:
      'Nothing you recorded is lost: whatever was still to send goes to the coordinator for review. If this is a mistake, ask to be assigned again.',
    action: 'See your events',
  },
  clock: {
    ahead: 'This phone’s clock is {{gap}} ahead',
    behind: 'This phone’s clock is {{gap}} behind',
    advice: 'Records take their times from it. Turn on automatic date and time in the phone’s settings.',
  },
};
