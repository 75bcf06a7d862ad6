const ofRace = { allowed: ['coordinator'], audited: true, prepare: ({ event }) => ({ params: event }) };

export const routes = {
  'GET /events/:id/report': ofRace,
  'GET /events/:id/report.pdf': ofRace,
  'GET /events/:id/export.csv': ofRace,
  'GET /interventions/:id/pdf': {
    allowed: ['operator', 'coordinator'],
    audited: true,
    prepare: async (scene) => ({ params: await scene.addRecord('close') }),
  },
};
