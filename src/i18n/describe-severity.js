/** "Class II, Moderate" */
export const describeSeverity = (t, severity) =>
  t('common.severityClass', { name: t(`vocabulary.severity.${severity}`), severity });
