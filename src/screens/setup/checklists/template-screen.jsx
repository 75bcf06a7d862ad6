import { LIMITS } from '@staffetta/domain/limits';
import { dotted } from '@staffetta/domain/records/describe';
import { useController } from 'react-hook-form';

import { IconButton } from '#src/components/icon-button.jsx';
import { TextField } from '#src/components/text-field.jsx';
import { useFormField } from '#src/forms/use-form-field.js';
import { useWords } from '#src/i18n/use-words.js';
import { useWorkspace } from '#src/session/session-context.js';

import { DeleteButton } from '../delete-button.jsx';
import { FormScreen } from '../form-screen.jsx';
import { useEditedRow } from '../use-edited-row.js';
import { useSetupForm } from '../use-setup-form.js';
import { isWorded, ItemList } from './item-list.jsx';
import { StarterOffer } from './starter-offer.jsx';

export function TemplateScreen({ navigation, route }) {
  const { stationType, templateId } = route.params;
  const { t } = useWords();
  const { newId } = useWorkspace();
  const template = useEditedRow('checklistTemplate', templateId);

  const withLabels = (items, labels) => [...items, ...labels.map((label) => ({ id: newId(), label }))].filter(isWorded);

  const form = useSetupForm('checklistTemplate', {
    row: template,
    values: { items: template?.items ?? [], next: '' },
    // Save takes an item that was typed and not yet added.
    toFields: ({ items, next }) => ({ stationType, items: withLabels(items, [next]) }),
    onDone: () => navigation.goBack(),
  });
  const { control } = form;
  const items = useFormField({ control, messages: { required: t('setup.checklists.empty') }, name: 'items' });
  const { field: next } = useController({ control, name: 'next' });

  const name = t(`vocabulary.stationType.${stationType}`);
  const add = (labels) => items.onChange(withLabels(items.value, labels));

  function addNext() {
    add([next.value]);
    next.onChange('');
  }

  return (
    <FormScreen
      form={form}
      subtitle={dotted([name, t('setup.checklists.items', { count: items.value.length })])}
      title={t('setup.checklists.one')}
    >
      {items.value.length > 0 ? <ItemList items={items.value} onChange={items.onChange} /> : null}
      <TextField
        ref={items.ref}
        error={items.error}
        label={t('setup.checklists.next')}
        maxLength={LIMITS.name}
        submitBehavior="submit"
        trailing={<IconButton icon="plus" label={t('common.add')} tone="primary" onPress={addNext} />}
        value={next.value}
        onChangeText={next.onChange}
        onSubmitEditing={addNext}
      />
      {template ? (
        <DeleteButton form={form} name={name} />
      ) : (
        <StarterOffer items={items.value} stationType={stationType} onTake={add} />
      )}
    </FormScreen>
  );
}
