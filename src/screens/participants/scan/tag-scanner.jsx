import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '#src/components/button.jsx';
import { EmptyState } from '#src/components/empty-state.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Text } from '#src/components/text.jsx';
import { useAnnouncement } from '#src/hooks/use-announcement.js';
import { useWords } from '#src/i18n/use-words.js';
import { useServices } from '#src/services/services-context.js';
import { space } from '#src/theme/metrics.js';
import { useColors } from '#src/theme/use-colors.js';

import { ScanPicture } from './scan-picture.jsx';
import { useTagScan } from './use-tag-scan.js';

const LOOKS = {
  asking: { icon: 'cloud-search-outline' },
  unknown: { icon: 'account-question-outline', tone: 'warning' },
  unchecked: { icon: 'cloud-off-outline', tone: 'warning' },
  off: { icon: 'nfc-variant-off', tone: 'warning' },
  cancelled: { icon: 'cellphone-nfc', tone: 'neutral' },
  timeout: { icon: 'timer-sand-complete', tone: 'neutral' },
  failed: { icon: 'alert-outline', tone: 'warning' },
};

function Waiting() {
  const { t } = useWords();

  return (
    <Column align="center" gap={2} justify="center" padding={4} style={styles.waiting}>
      <ScanPicture />
      <Text align="center" role="heading" style={styles.prompt} variant="headline">
        {t('scan.waiting.title')}
      </Text>
      <Text align="center" tone="secondary">
        {t('scan.waiting.hint')}
      </Text>
    </Column>
  );
}

function Outcome({ onScanAgain, stage }) {
  const { t } = useWords();
  const { nfc } = useServices();
  const { primary } = useColors();

  const action =
    stage === 'off'
      ? { icon: 'cog-outline', onPress: nfc.openSettings, title: t('scan.openSettings') }
      : { icon: 'cellphone-nfc', onPress: onScanAgain, title: t('scan.again') };

  return (
    <EmptyState
      action={stage === 'asking' ? null : action}
      message={t(`scan.${stage}.hint`)}
      title={t(`scan.${stage}.title`)}
      {...LOOKS[stage]}
    >
      {stage === 'asking' ? <ActivityIndicator aria-hidden color={primary} /> : null}
      {stage === 'off' ? <Button title={t('scan.again')} variant="text" onPress={onScanAgain} /> : null}
    </EmptyState>
  );
}

/** Reads a wristband and gives its participant to `onFound`, or calls `onAbsent` on a phone that has no reader. */
export function TagScanner({ onAbsent, onFound }) {
  const { t } = useWords();
  const [stage, scanAgain] = useTagScan({ onAbsent, onFound });

  useAnnouncement(t(`scan.${stage}.title`));

  return stage === 'waiting' ? <Waiting /> : <Outcome stage={stage} onScanAgain={scanAgain} />;
}

const styles = StyleSheet.create({ waiting: { flexGrow: 1 }, prompt: { marginTop: space(4) } });
