import { useTranslation } from 'react-i18next';

import { Screen } from '#src/components/screen.jsx';
import { ServerSubmit } from '#src/forms/server-submit.jsx';

export function FormScreen({ action, form, needsSignal, ...screen }) {
  const { t } = useTranslation();

  return (
    <Screen
      footer={<ServerSubmit form={form} needsSignal={needsSignal} title={action ?? t('common.save')} />}
      gap={4}
      {...screen}
    />
  );
}
