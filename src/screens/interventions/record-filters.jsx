import { SEVERITY_CLASSES } from '@staffetta/domain/clinical/vocabulary';
import { memo } from 'react';

import { ChoiceGrid } from '#src/components/choice-grid.jsx';
import { Segmented } from '#src/components/segmented.jsx';
import { SeverityDot } from '#src/components/severity-badge.jsx';
import { describeSeverity } from '#src/i18n/describe-severity.js';
import { useWords } from '#src/i18n/use-words.js';
import { useLargeText } from '#src/theme/use-large-text.js';

import { STATUS_FILTERS } from './record-search.js';

// Longer counts go under their words, so that the four filters stay side by side.
const MOST_ON_ONE_LINE = 99;

export const StatusFilter = memo(function StatusFilter({ counts, onChange, total, value }) {
  const { t, format } = useWords();
  const isCrowded = useLargeText() || total > MOST_ON_ONE_LINE;

  const options = STATUS_FILTERS.map((status) => {
    const parts = [t(`interventions.list.status.${status}`), format.number(counts[status])];

    return { label: parts.join(isCrowded ? '\n' : ' '), spokenLabel: parts.join(' '), value: status };
  });

  return <Segmented label={t('interventions.list.byStatus')} options={options} value={value} onChange={onChange} />;
});

export const ClassFilter = memo(function ClassFilter({ onChange, value }) {
  const { t } = useWords();

  const options = SEVERITY_CLASSES.map((severity) => ({
    label: severity,
    leading: <SeverityDot severity={severity} />,
    spokenLabel: describeSeverity(t, severity),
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
