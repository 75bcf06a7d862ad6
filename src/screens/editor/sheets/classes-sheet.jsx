import { SEVERITY_CLASSES } from '@staffetta/domain/clinical/vocabulary';

import { ListGroup } from '#src/components/list-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { SeverityBadge } from '#src/components/severity-badge.jsx';
import { Sheet } from '#src/components/sheet.jsx';
import { useWords } from '#src/i18n/use-words.js';

import { useEditor, useFields } from '../editor-context.js';

export function ClassesSheet({ onClose }) {
  const { t } = useWords();
  const { change } = useEditor();
  const [chosen] = useFields('schwellnus');

  function choose(schwellnus) {
    onClose();
    change({ schwellnus });
  }

  return (
    <Sheet title={t('editor.classes.title')} onClose={onClose}>
      <ListGroup>
        {SEVERITY_CLASSES.map((severity) => (
          <ListRow
            key={severity}
            leading={<SeverityBadge severity={severity} />}
            selected={severity === chosen}
            subtitle={t(`vocabulary.severityDefinition.${severity}`)}
            title={t(`vocabulary.severity.${severity}`)}
            onPress={() => choose(severity)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
