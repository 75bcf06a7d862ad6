import { LIMITS } from '@staffetta/domain/limits';
import { useState } from 'react';

import { Button } from '#src/components/button.jsx';
import { IconButton } from '#src/components/icon-button.jsx';
import { Icon } from '#src/components/icon.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { ListGroup } from '#src/components/list-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { TextField } from '#src/components/text-field.jsx';
import { useWords } from '#src/i18n/use-words.js';

export const isWorded = ({ label }) => label.trim() !== '';

/** A tap opens an item in place, to reword, move or remove it. One left blank is removed. */
export function ItemList({ items, onChange }) {
  const { t } = useWords();
  const [openId, setOpenId] = useState(null);

  function open(id) {
    onChange(items.filter(isWorded));
    setOpenId(id);
  }

  function editor(item, index) {
    const others = items.filter(({ id }) => id !== item.id);
    const place = (placed, at) => onChange([...others.slice(0, at), placed, ...others.slice(at)]);

    return (
      <Column key={item.id} gap={1} padding={3}>
        <TextField
          autoFocus
          maxLength={LIMITS.name}
          spokenLabel={t('setup.checklists.item', { number: index + 1 })}
          value={item.label}
          onChangeText={(label) => place({ ...item, label }, index)}
          onSubmitEditing={() => open(null)}
        />
        <Row justify="space-between">
          <Row>
            <IconButton
              icon="arrow-up"
              label={t('setup.checklists.up')}
              onPress={() => place(item, Math.max(index - 1, 0))}
            />
            <IconButton icon="arrow-down" label={t('setup.checklists.down')} onPress={() => place(item, index + 1)} />
            <IconButton
              icon="trash-can-outline"
              label={t('common.remove')}
              tone="danger"
              onPress={() => onChange(others)}
            />
          </Row>
          <Button size="compact" title={t('common.done')} variant="text" onPress={() => open(null)} />
        </Row>
      </Column>
    );
  }

  const row = ({ id, label }) => (
    <ListRow
      key={id}
      title={label}
      trailing={<Icon name="pencil-outline" size={20} tone="secondary" />}
      onPress={() => open(id)}
    />
  );

  return <ListGroup>{items.map((item, index) => (item.id === openId ? editor(item, index) : row(item)))}</ListGroup>;
}
