import { useNavigation } from '@react-navigation/native';
import { missingItems } from '@staffetta/domain/checklists/runs';
import { madeAt } from '@staffetta/domain/shifts/duty';
import { useSelector } from 'react-redux';

import { Badge } from '#src/components/badge.jsx';
import { Tile } from '#src/components/tile.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';
import { selectIsOnShift } from '#src/store/shift-selectors.js';

import { countChecked, useOwnChecklist } from './use-own-checklist.js';

function describeChecklist({ draft, run, template }, { t, format }) {
  if (template && draft) {
    return t('checklists.tile.begun', { checked: countChecked(template, draft), total: template.items.length });
  }

  if (!run) return t('checklists.heading');

  return run.status === 'complete'
    ? t('checklists.tile.done', { time: format.time(madeAt(run)) })
    : t('checklists.missing', { count: missingItems(run).length });
}

export function ChecklistTile() {
  const words = useWords();
  const navigation = useNavigation();
  const checklist = useOwnChecklist();
  const isOnShift = useSelector((state) => selectIsOnShift(state));

  const { run, template } = checklist;
  const isDue = isOnShift && template && !run;

  return (
    <Tile
      badge={isDue ? <Badge label={words.t('checklists.tile.due')} tone="warning" /> : null}
      icon="bag-personal-outline"
      subtitle={describeChecklist(checklist, words)}
      title={words.t('checklists.title')}
      tone={isDue || run?.status === 'incomplete' ? 'warning' : 'primary'}
      onPress={() => navigation.navigate(ROUTES.checklistRun)}
    />
  );
}
