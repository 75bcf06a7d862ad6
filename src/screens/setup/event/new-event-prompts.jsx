import { useNavigation } from '@react-navigation/native';

import { Button } from '#src/components/button.jsx';
import { EmptyState } from '#src/components/empty-state.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';

import { useDirectoryRefresh } from '../staff/use-directory-refresh.js';

export function NewEventButton({ variant }) {
  const { t } = useWords();
  const navigation = useNavigation();

  // Here already, so that an event made with no signal can be staffed too.
  useDirectoryRefresh();

  return (
    <Button
      icon="plus"
      title={t('setup.event.new')}
      variant={variant}
      onPress={() => navigation.navigate(ROUTES.newEvent)}
    />
  );
}

export function FirstEvent({ refresh }) {
  const { t } = useWords();

  return (
    <EmptyState icon="calendar-plus" message={t('setup.event.firstHint')} title={t('setup.event.first')}>
      <NewEventButton />
      <Button size="compact" variant="text" {...refresh} />
    </EmptyState>
  );
}
