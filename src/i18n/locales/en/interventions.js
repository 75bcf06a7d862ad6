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
};
