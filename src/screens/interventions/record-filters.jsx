import { SEVERITY_CLASSES } from '@staffetta/domain/clinical/vocabulary';
import { memo, startTransition, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceGrid } from '#src/components/choice-grid.jsx';
import { SearchField } from '#src/components/search-field.jsx';
import { Segmented } from '#src/components/segmented.jsx';
import { SeverityDot } from '#src/components/severity-badge.jsx';
import { useWords } from '#src/i18n/use-words.js';

import { STATUS_FILTERS } from './record-search.js';

// Longer counts go under their words, so that the four filters stay side by side.
const MOST_ON_ONE_LINE = 99;

/** A keystroke redraws this field alone. The list follows in a transition, which the next keystroke can interrupt. */
export function PatientFilter({ defaultValue, onChange }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(defaultValue);

  function type(text) {
    setTyped(text);
    startTransition(() => onChange(text));
  }

  return <SearchField placeholder={t('interventions.list.search')} value={typed} onChangeText={type} />;
}

export function StatusFilter({ counts, onChange, total, value }) {
  const { t, format } = useWords();

  const options = STATUS_FILTERS.map((status) => {
    const parts = [t(`interventions.list.status.${status}`), format.number(counts[status])];

    return { label: parts.join(total > MOST_ON_ONE_LINE ? '\n' : ' '), spokenLabel: parts.join(' '), value: status };
  });

  return <Segmented label={t('interventions.list.byStatus')} options={options} value={value} onChange={onChange} />;
}

export const ClassFilter = memo(function ClassFilter({ onChange, value }) {
  const { t } = useTranslation();

  const options = SEVERITY_CLASSES.map((severity) => ({
    label: severity,
    leading: <SeverityDot severity={severity} />,
    spokenLabel: t('common.severityClass', { name: t(`vocabulary.severity.${severity}`), severity }),
    value: severity,
  }));

  return (
    <ChoiceGrid
      fixed
      multiple
      columns={options.length}
      options={options}
      spokenLabel={t('interventions.list.byClass')}
      value={value}
      onChange={onChange}
    />
  );
});
