import { SEVERITY_CLASSES } from '@staffetta/domain/clinical/vocabulary';

import { ChoiceGrid } from '#src/components/choice-grid.jsx';
import { SearchField } from '#src/components/search-field.jsx';
import { Segmented } from '#src/components/segmented.jsx';
import { SeverityDot } from '#src/components/severity-badge.jsx';
import { useWords } from '#src/i18n/use-words.js';

import { STATUS_FILTERS } from './record-search.js';

// Longer counts go under their words, so that the four filters stay side by side.
const MOST_ON_ONE_LINE = 99;

export function RecordFilters({ counts, filters, onChange, total }) {
  const { t, format } = useWords();

  const change = (name) => (value) => onChange((current) => ({ ...current, [name]: value }));

  const statuses = STATUS_FILTERS.map((value) => {
    const parts = [t(`interventions.list.status.${value}`), format.number(counts[value])];

    return { label: parts.join(total > MOST_ON_ONE_LINE ? '\n' : ' '), spokenLabel: parts.join(' '), value };
  });

  const classes = SEVERITY_CLASSES.map((severity) => ({
    label: severity,
    leading: <SeverityDot severity={severity} />,
    spokenLabel: t('common.severityClass', { name: t(`vocabulary.severity.${severity}`), severity }),
    value: severity,
  }));

  return (
    <>
      <SearchField placeholder={t('interventions.list.search')} value={filters.query} onChangeText={change('query')} />
      <Segmented
        label={t('interventions.list.byStatus')}
        options={statuses}
        value={filters.status}
        onChange={change('status')}
      />
      <ChoiceGrid
        fixed
        multiple
        columns={classes.length}
        options={classes}
        spokenLabel={t('interventions.list.byClass')}
        value={filters.classes}
        onChange={change('classes')}
      />
    </>
  );
}
