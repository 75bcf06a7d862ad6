export const privacy = {
  title: 'Privacy notice',
  read: 'Read the privacy notice',
  summary:
    'Staffetta keeps these details and logs what you do. It records your location when you clock in or out, open a record or send an alert, and shows it to your team while you are on shift or on call.',
  intro:
    'The organisation that runs your Staffetta service is responsible for this data, and uses it only to give and document medical cover.',

  host: {
    title: 'Who is responsible',
    contact: 'About your data, write to {{contact}}',
    years_one: 'Records and logs are kept for {{count}} year, and your account until it is erased.',
    years_other: 'Records and logs are kept for {{count}} years, and your account until it is erased.',
    unlimited: 'Records and logs are kept with no time limit, and your account until it is erased.',
    away: 'The organisation’s name, its contact and how long it keeps data come from its server, which has not answered.',
  },

  topics: {
    account: {
      title: 'Your account',
      text: 'Your name, e-mail, profession, licence number and language, and the model of each phone that you sign in on.\nAdministrators see all of these. Coordinators, your team and auditors see your name and your job. If a colleague has your name, coordinators and auditors also see when you registered.',
    },
    location: {
      title: 'Your location',
      text: 'It is stored with each clock-in and clock-out, each record that you open and each alert that you send.\nWhile you are on shift or on call, your team sees it on the map, also when the phone is in your pocket. If you forget to clock out, that stops when the event is closed, or two hours after its end or its last alert. Only the latest position is kept, never your track.\nYou can deny the permission in the phone’s settings. Records still save without it, but you cannot clock in.',
    },
    activity: {
      title: 'What you do',
      text: 'Sign-ins, changes, exports and the opening of a record or a medical history go into logs that nobody can edit. Administrators and auditors read them.',
    },
    patients: {
      title: 'Patients’ data',
      text: 'Records are medico-legal documents, seen by your station and the event’s coordinators. A medical history opens only with a written clinical justification.',
    },
    storage: {
      title: 'Where it is kept',
      text: 'On this phone, encrypted, and on your organisation’s server in the European Union. There is no advertising.\nThe map’s background comes from Google Maps, which learns the area that you look at.',
    },
    rights: {
      title: 'Your rights',
      text: 'In Settings you can see your details and request erasure. Records and logs that the law requires are kept, detached from your name.\nFor a copy of your data, a correction or anything else, write to the contact above. You can also complain to your data protection authority.',
    },
  },
};
