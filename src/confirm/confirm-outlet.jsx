import { useEffect, useId } from 'react';
import { Keyboard, ScrollView } from 'react-native';

import { Button } from '#src/components/button.jsx';
import { Overlay } from '#src/components/frame/overlay.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Text } from '#src/components/text.jsx';
import { createSharedState, useSharedState } from '#src/hooks/shared-state.js';
import { useWords } from '#src/i18n/use-words.js';
import { makeStyles } from '#src/theme/make-styles.js';
import { radius, space } from '#src/theme/metrics.js';

import { currentQuestion } from './confirm.js';

// iOS shows a modal over another only when it is nested in it. So an open sheet mounts an outlet too; the newest asks.
const outlets = createSharedState([]);

export function ConfirmOutlet() {
  const { t } = useWords();
  const styles = useStyles();
  const id = useId();
  const question = useSharedState(currentQuestion);
  const isNewest = useSharedState(outlets).at(-1) === id;

  useEffect(() => {
    outlets.set([...outlets.get(), id]);

    return () => {
      outlets.set(outlets.get().filter((outlet) => outlet !== id));
      if (outlets.get().length === 0) currentQuestion.get()?.answer(false);
    };
  }, [id]);

  useEffect(() => {
    if (question) Keyboard.dismiss();
  }, [question]);

  if (!question || !isNewest) return null;

  const { answer, cancelLabel, confirmLabel, danger, message, single, title } = question;

  return (
    <Overlay label={title} style={styles.dialog} onDismiss={() => answer(false)}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.words}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {message ? <Text tone="secondary">{message}</Text> : null}
      </ScrollView>
      <Column gap={2}>
        <Button
          title={confirmLabel ?? t(single ? 'common.ok' : 'common.confirm')}
          variant={danger ? 'danger' : 'primary'}
          onPress={() => answer(true)}
        />
        {single ? null : (
          <Button title={cancelLabel ?? t('common.cancel')} variant="outline" onPress={() => answer(false)} />
        )}
      </Column>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  dialog: {
    backgroundColor: colors.card,
    borderRadius: radius.sheet,
    gap: space(5),
    marginBottom: space(12),
    maxWidth: 400,
    padding: space(5),
    width: '88%',
  },
  words: { gap: space(2) },
}));
