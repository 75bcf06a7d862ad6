import { tagUid } from '@staffetta/domain/participants/tag-uid';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { Button } from '#src/components/button.jsx';
import { schemaResolver } from '#src/forms/schema-resolver.js';
import { useDiscardGuard } from '#src/forms/use-discard-guard.js';
import { useSinglePress } from '#src/hooks/use-single-press.js';
import { useWords } from '#src/i18n/use-words.js';
import { space } from '#src/theme/metrics.js';

import { UidField } from './uid-field.jsx';

const resolver = schemaResolver(z.object({ nfcUid: tagUid }));

/** Keeps the focus after Enter, so that a desk reader which types each UID can go through a box of wristbands. */
export function TypedTag({ onTag }) {
  const { t } = useWords();
  const form = useForm({ defaultValues: { nfcUid: '' }, resolver, reValidateMode: 'onSubmit' });
  const [submit] = useSinglePress(
    form.handleSubmit(async ({ nfcUid }) => (await onTag(nfcUid)) && form.resetField('nfcUid')),
  );

  useDiscardGuard(form.formState.isDirty);

  return (
    <UidField
      control={form.control}
      hint={t('setup.tags.uidHint')}
      submitBehavior="submit"
      trailing={
        <Button size="compact" style={styles.bind} title={t('setup.tags.bind')} variant="text" onPress={submit} />
      }
      onChangeText={() => form.clearErrors()}
      onSubmitEditing={submit}
    />
  );
}

const styles = StyleSheet.create({ bind: { paddingHorizontal: space(3) } });
