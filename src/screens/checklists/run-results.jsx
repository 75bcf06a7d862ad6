import { missingItems } from '@staffetta/domain/checklists/runs';

import { Icon } from '#src/components/icon.jsx';
import { ListGroup } from '#src/components/list-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { Section } from '#src/components/section.jsx';
import { useWords } from '#src/i18n/use-words.js';

export const labelOf = ({ label }, t) => label ?? t('checklists.removedItem');

function Results({ icon, results, title, tone }) {
  const { t } = useWords();

  if (results.length === 0) return null;

  return (
    <Section title={title}>
      <ListGroup>
        {results.map((result) => (
          <ListRow
            key={result.itemId}
            dense
            leading={<Icon name={icon} tone={tone} />}
            subtitle={result.note}
            title={labelOf(result, t)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

export function RunResults({ run }) {
  const { t } = useWords();

  const checked = run.results.filter(({ ok }) => ok);

  return (
    <>
      <Results icon="alert-circle" results={missingItems(run)} title={t('checklists.notInOrder')} tone="warning" />
      <Results icon="check-circle-outline" results={checked} title={t('checklists.inOrder')} tone="success" />
    </>
  );
}
