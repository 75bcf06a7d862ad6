export const alerts = {
  button: 'Alert',
  type: { emergency: 'Emergency', suspend: 'Event suspended', resume: 'Event resumed' },
  kind: { emergency: 'Emergency', suspend: 'Suspension', resume: 'Resumption' },
  someone: 'A teammate',

  raise: {
    emergency: {
      title: 'Alert the team?',
      hint: 'Everyone learns who you are and where.',
      field: 'Message (optional)',
      placeholder: 'What you need. No names.',
      send: 'Send alert',
    },
    suspend: {
      title: 'Suspend the event?',
      hint: 'Phones ring and clock-ins stop. Care goes on.',
      field: 'Reason',
      placeholder: 'What happened, and what stations should do.',
      send: 'Suspend event',
    },
    resume: {
      title: 'Resume the event?',
      hint: 'Phones ring and clock-ins reopen.',
      field: 'Message (optional)',
      placeholder: 'For example, a change of course or cut-off.',
      send: 'Resume event',
    },
  },
  reasonRequired: 'Write the reason: the whole team will read it.',
  quickLabel: 'Ready messages',
  quick: {
    aed: 'AED needed',
    doctor: 'Doctor needed',
    ambulance: 'Ambulance needed',
    unconscious: 'Unconscious person',
  },
  offer: 'Class {{severity}}: alert the team?',
  notNow: 'Not now',
  fix: {
    fresh: 'With your position, ±{{accuracy}}',
    old: 'With your position from {{ago}}',
    none: 'No position yet: write where you are. You can send now.',
  },

  fallback: {
    notACall: 'An alert does not call 112 or 118.',
    call: 'Call {{number}}',
    sms: 'Send SMS',
    smsTo: 'Ready to send to {{number}}',
    failed: 'This phone cannot do that. Use the radio.',
  },

  standing: {
    sending: 'Not delivered yet',
    undelivered: 'Not delivered: use the radio',
    refused: 'Refused: use the radio',
    waiting: 'Delivered, no answer yet',
    unanswered: 'Nobody has answered: use the radio',
    ended: 'Ended',
    withdrawn: 'Withdrawn',
  },
  advice: {
    sending: 'It is on its way.',
    undelivered: 'The team does not know. It leaves by itself when there is signal, so keep the app open.',
    waiting: 'Nobody has confirmed that they heard it.',
    unanswered: 'It was delivered, but the other phones may be off or out of signal.',
    ended: 'At {{time}}, by {{name}}.',
    withdrawn: 'If you used the radio or an SMS, call it off there too.',
    nobodyGoing: 'Nobody is on the way yet.',
    allKnow: 'Every staffed station has answered.',
    radioThem: 'Radio the stations that have not answered.',
  },
  unsent: {
    answer: 'Your answer is not delivered: say it by radio.',
    ending: 'The team does not know yet that it has ended: say it by radio.',
  },

  answer: { going: 'I’m going', seen: 'Seen', notGoing: 'I can’t go' },
  answered: { going: 'On the way', seen: 'Seen', silent: 'No answer' },
  going: {
    you: 'You are on the way',
    youAndOthers_one: 'You and {{count}} other are on the way',
    youAndOthers_other: 'You and {{count}} others are on the way',
    named: '{{name}} is on the way',
    namedAndOthers_one: '{{name}} and {{count}} other are on the way',
    namedAndOthers_other: '{{name}} and {{count}} others are on the way',
  },
  seenBy: 'Seen by {{seen}} of {{team}}',
  noAnswers: 'No answers',
  answers: 'Answers',
  rollCall: 'Who has seen it',
  waiting_one: '{{count}} more alert',
  waiting_other: '{{count}} more alerts',

  place: {
    unsent: 'Raised with no position',
    none: 'No position: ask by radio',
    old: 'Position taken {{ago}}: check by radio',
  },
  showOnMap: 'Show on the map',

  end: {
    action: 'End alert',
    short: 'End',
    title: 'End the alert?',
    message: 'It stops ringing and leaves every phone’s map.',
  },
  withdraw: {
    action: 'Withdraw',
    title: 'Withdraw it?',
    message: 'It stays in the list, and does not ring when the signal returns.',
  },

  followUp: {
    channel: 'News of an alert',
    unhelped: 'Nobody is on the way: use the radio',
    ended: 'Alert ended',
    standDown: 'The alert from {{name}} is no longer open.',
  },

  banner: {
    suspended: 'Event suspended since {{time}}',
    own: { emergency: 'Your alert', suspend: 'Your suspension', resume: 'Your resumption' },
    several: '{{count}} open alerts',
  },

  list: {
    title: 'Alerts',
    empty: 'No alerts',
    emptyHint: 'The red button at the top alerts the whole team. Alerts and suspensions are kept here.',
    noneOpen: 'None open',
    open_one: '{{count}} open',
    open_other: '{{count}} open',
    gone: 'This alert is no longer on this phone',
  },

  pocket: {
    title: 'Alerts on this phone',
    state: {
      ready: { title: 'This phone will ring', detail: 'Also in your pocket' },
      offDuty: { title: 'Rings only with the app open', detail: 'Start your shift or go on call' },
      lapsed: { title: 'Rings only with the app open', detail: 'Still working after the race? Go on call' },
      closed: { title: 'Rings only with the app open', detail: 'The event is over' },
      muted: { title: 'This phone will not ring', detail: 'Allow notifications and their sound' },
      maySleep: { title: 'Will not ring in your pocket', detail: 'Allow location to keep the app awake' },
      cutOff: { title: 'Alerts cannot reach you', detail: 'Keep the radio on' },
    },
    onCall: 'On call',
    goOnCall: 'Go on call',
    goOffCall: 'Go off call',
    allow: { muted: 'Allow notifications', maySleep: 'Allow location' },
    about: {
      onDuty: 'On shift or on call, the phone rings with its screen off, and the team sees you on the map.',
      onCall: 'Go on call when you cannot clock in. It records no shift.',
      deaf: 'Off duty with the screen off, or once you force-quit the app, no alert arrives.',
      volume: 'Keep the volume up, and silent mode and Do Not Disturb off.',
    },
    channel: 'On shift or on call',
    lapsed:
      'The race’s time is up, so this phone no longer shares your position or rings in your pocket. If you are still working, go on call.',
    awake: 'Listening for alerts and sharing your position',
  },
};
