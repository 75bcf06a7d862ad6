import { useEffect, useState } from 'react';

import { IconButton } from '#src/components/icon-button.jsx';
import { Icon } from '#src/components/icon.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Text } from '#src/components/text.jsx';
import { Touchable } from '#src/components/touchable.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { useEarlierCare } from '#src/screens/participants/care/use-earlier-care.js';
import { useServices } from '#src/services/services-context.js';
import { makeStyles } from '#src/theme/make-styles.js';
import { radius, size, space } from '#src/theme/metrics.js';

import { useEditor } from '../editor-context.js';

// On the way to 1284 the bib is also 1, 12 and 128, whose care is none of this medic's business.
const TYPING_PAUSE_MS = 1000;

function useIsSettled(participantId) {
  const { clock } = useServices();
  const [settledId, setSettledId] = useState(participantId);

  useEffect(() => clock.after(TYPING_PAUSE_MS, () => setSettledId(participantId)), [clock, participantId]);

  return settledId === participantId;
}

/** The end of the patient's card: that they were seen before, or else the scan button. `compact` is for a full card. */
export function PatientAction({ compact, patient: { bib, participantId } }) {
  const { t } = useWords();
  const styles = useStyles();
  const { record, showSheet } = useEditor();
  const isSettled = useIsSettled(participantId);
  const { visits } = useEarlierCare({ bib, id: participantId }, { exceptId: record.id, wait: !isSettled });

  if (visits.length === 0) {
    return compact && participantId ? null : (
      <IconButton icon="cellphone-nfc" label={t('scan.title')} tone="primary" onPress={() => showSheet('scan')} />
    );
  }

  return (
    <Touchable
      aria-label={t('common.labelled', { label: t('care.short'), value: t('care.visits', { count: visits.length }) })}
      style={styles.badge}
      onPress={() => showSheet('care')}
    >
      {compact ? null : (
        <Text maxFontSizeMultiplier={1.2} tone="warning" variant="small">
          {t('care.short')}
        </Text>
      )}
      <Row gap={1}>
        <Icon name="history" size={18} tone="warning" />
        <Text maxFontSizeMultiplier={1.2} tone="warning" variant="label">
          {visits.length}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  badge: {
    alignItems: 'center',
    backgroundColor: colors.warningTint,
    borderRadius: radius.control,
    height: size.target,
    justifyContent: 'center',
    minWidth: size.target,
    paddingHorizontal: space(1.5),
  },
}));
