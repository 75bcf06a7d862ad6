import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';
import { useWorkspace } from '#src/session/session-context.js';

import { FormScreen } from '../form-screen.jsx';
import { EventFields } from './event-fields.jsx';
import { useEventForm } from './use-event-form.js';

export function NewEventScreen({ navigation }) {
  const { t } = useWords();
  const workspace = useWorkspace();
  const form = useEventForm(null, openHub);

  function openHub(eventId) {
    const [picker] = navigation.getState().routes;

    workspace.openEvent(eventId);
    navigation.reset({ index: 2, routes: [picker, { name: ROUTES.home }, { name: ROUTES.setup }] });
  }

  return (
    <FormScreen action={t('setup.event.create')} form={form} title={t('setup.event.new')}>
      <EventFields autoFocus control={form.control} />
    </FormScreen>
  );
}
