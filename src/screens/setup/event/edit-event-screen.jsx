import { useSelector } from 'react-redux';

import { ListGroup } from '#src/components/list-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';
import { selectCourse } from '#src/store/view.js';

import { FormScreen } from '../form-screen.jsx';
import { EventFields } from './event-fields.jsx';
import { useEventForm } from './use-event-form.js';

export function EditEventScreen({ event, navigation }) {
  const { format, t } = useWords();
  const course = useSelector(selectCourse);
  const form = useEventForm(event, () => navigation.goBack());

  return (
    <FormScreen form={form} subtitle={event.name} title={t('setup.event.title')}>
      <ListGroup>
        <ListRow
          icon="map-marker-path"
          subtitle={course ? format.distance(course.lengthKm * 1000) : t('setup.event.courseHint')}
          title={t(course ? 'setup.event.course' : 'setup.event.addCourse')}
          tone={course ? 'primary' : 'warning'}
          onPress={() => navigation.navigate(ROUTES.course)}
        />
      </ListGroup>
      <EventFields control={form.control} />
    </FormScreen>
  );
}
