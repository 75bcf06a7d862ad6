import { STATION_TYPES } from '@staffetta/domain/clinical/vocabulary';
import { typesWithoutChecklist } from '@staffetta/domain/setup/readiness';
import { useSelector } from 'react-redux';

import { ListGroup } from '#src/components/list-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { STATION_ICONS } from '#src/components/map/map-icons.js';
import { Screen } from '#src/components/screen.jsx';
import { Text } from '#src/components/text.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';

import { StepMark } from '../hub/step-mark.jsx';
import { selectStations, selectTemplates } from '../setup-selectors.js';

export function TemplatesScreen({ event, navigation }) {
  const { t } = useWords();
  const templates = useSelector(selectTemplates);
  const stations = useSelector(selectStations);

  const lacking = typesWithoutChecklist(stations, templates);

  function row(stationType) {
    const template = templates.find((each) => each.stationType === stationType);
    const isMarked = template || lacking.includes(stationType);

    return (
      <ListRow
        key={stationType}
        icon={STATION_ICONS[stationType]}
        subtitle={template ? t('setup.checklists.items', { count: template.items.length }) : t('setup.checklists.none')}
        title={t(`vocabulary.stationType.${stationType}`)}
        trailing={isMarked ? <StepMark state={template ? 'done' : 'missing'} /> : null}
        onPress={() => navigation.navigate(ROUTES.setupChecklist, { stationType, templateId: template?.id })}
      />
    );
  }

  return (
    <Screen subtitle={event.name} title={t('setup.checklists.title')}>
      <Text tone="secondary">{t('setup.checklists.intro')}</Text>
      <ListGroup>{STATION_TYPES.map(row)}</ListGroup>
    </Screen>
  );
}
