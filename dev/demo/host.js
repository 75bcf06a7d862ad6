/** The settings that the privacy notice shows, for an invented organisation. */
export const DEMO_HOST = {
  ORGANISATION: 'Soccorso delle Cime ODV, Via dei Larici 1, Cortina d’Ampezzo',
  PRIVACY_CONTACT: 'privacy@example.org',
  RETENTION_YEARS: '10',
};
