import { Screen } from '#src/components/screen.jsx';
import { ServerSubmit } from '#src/forms/server-submit.jsx';
import { useWords } from '#src/i18n/use-words.js';

export function FormScreen({ action, form, needsSignal, ...screen }) {
  const { t } = useWords();

  return (
    <Screen
      footer={<ServerSubmit form={form} needsSignal={needsSignal} title={action ?? t('common.save')} />}
      gap={4}
      {...screen}
    />
  );
}
