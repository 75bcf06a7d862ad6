import { useState } from 'react';

import { Button } from '#src/components/button.jsx';
import { FieldError } from '#src/components/field.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Caption } from '#src/components/text.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { useServices } from '#src/services/services-context.js';
import { useLargeText } from '#src/theme/use-large-text.js';

const EMERGENCY_NUMBER = '112';

/** Opens the dialler or a message, beside a `note` or after a `leading` button, and says so where the phone has neither. */
export function DialButton({ leading, note, onDial, ...button }) {
  const { t } = useWords();
  const { dialler } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const isStacked = useLargeText();

  function dial() {
    setHasFailed(false);

    return onDial(dialler).catch(() => setHasFailed(true));
  }

  return (
    <Column gap={1}>
      {isStacked ? <Caption>{note}</Caption> : null}
      <Row align={leading ? 'stretch' : 'center'} gap={2.5}>
        {leading}
        {isStacked ? null : <Caption grow>{note}</Caption>}
        <Button grow={isStacked || !note} {...button} onPress={dial} />
      </Row>
      {hasFailed ? <FieldError message={t('alerts.fallback.failed')} /> : null}
    </Column>
  );
}

export function EmergencyCall(props) {
  const { t } = useWords();

  return (
    <DialButton
      icon="phone"
      note={t('alerts.fallback.notACall')}
      size="compact"
      title={t('alerts.fallback.call', { number: EMERGENCY_NUMBER })}
      variant="outline"
      onDial={(dialler) => dialler.call(EMERGENCY_NUMBER)}
      {...props}
    />
  );
}
