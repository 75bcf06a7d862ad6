import { LIMITS } from '@staffetta/domain/limits';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { CheckboxRow } from '#src/components/checkbox-row.jsx';
import { IconButton } from '#src/components/icon-button.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { TextField } from '#src/components/text-field.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { size, space } from '#src/theme/metrics.js';

export const ChecklistItem = memo(function ChecklistItem({ answer, item: { id, label }, onAnswer }) {
  const { t } = useWords();
  const [isWriting, setIsWriting] = useState(false);

  const showsNote = isWriting || Boolean(answer?.note);

  return (
    <Column style={styles.item}>
      <Row gap={1} style={showsNote ? styles.withoutButton : null}>
        <Column grow>
          <CheckboxRow checked={answer?.ok} label={label} onChange={(ok) => onAnswer(id, { ok })} />
        </Column>
        {showsNote ? null : (
          <IconButton
            icon="comment-plus-outline"
            label={t('checklists.addNote', { label })}
            onPress={() => setIsWriting(true)}
          />
        )}
      </Row>
      {showsNote ? (
        <TextField
          autoFocus={isWriting}
          maxLength={LIMITS.shortText}
          placeholder={t('checklists.notePrompt')}
          spokenLabel={t('checklists.noteOn', { label })}
          style={styles.note}
          value={answer?.note}
          onChangeText={(note) => onAnswer(id, { note })}
          onFocus={() => setIsWriting(true)}
        />
      ) : null}
    </Column>
  );
});

const styles = StyleSheet.create({
  item: { paddingLeft: space(3), paddingRight: space(1), paddingVertical: space(0.5) },
  withoutButton: { paddingRight: size.target + space(1) },
  note: { marginBottom: space(2.5), marginRight: space(2) },
});
