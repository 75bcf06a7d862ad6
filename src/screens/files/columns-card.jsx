import { IMPORT_FIELDS, REQUIRED_FIELDS } from '@staffetta/domain/participants/start-list-columns';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '#src/components/card.jsx';
import { Icon } from '#src/components/icon.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Divided } from '#src/components/list-group.jsx';
import { OptionSheet } from '#src/components/option-sheet.jsx';
import { Text } from '#src/components/text.jsx';
import { Touchable } from '#src/components/touchable.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { size, space } from '#src/theme/metrics.js';

import { columnNames } from './column-names.js';
import { ColumnsSheet } from './columns-sheet.jsx';

function MatchRow({ label, required, value, ...press }) {
  const { t } = useWords();

  const shown = value || t(required ? 'files.columns.toChoose' : 'files.columns.none');
  const emptyTone = required ? 'warning' : 'secondary';

  return (
    <Touchable aria-label={t('common.labelled', { label, value: shown })} style={styles.row} {...press}>
      <Row grow wrap justify="space-between" style={styles.words}>
        <Text>{label}</Text>
        <Text tone={value ? 'primary' : emptyTone} variant="label" weight={value || required ? 'bold' : 'regular'}>
          {shown}
        </Text>
      </Row>
      <Icon name="menu-down" tone="primary" />
    </Touchable>
  );
}

export function ColumnsCard({ disabled, layout, onColumns, onSheet }) {
  const { t } = useWords();
  const [open, setOpen] = useState(null);

  const { columns, headings, sheet, sheets } = layout;
  const close = () => setOpen(null);

  return (
    <Card gap={0} title={t('files.columns.title')}>
      <Divided>
        {sheets.length > 1 ? (
          <MatchRow
            disabled={disabled}
            label={t('files.columns.sheet')}
            value={sheets[sheet]}
            onPress={() => setOpen('sheet')}
          />
        ) : null}
        {IMPORT_FIELDS.map((field) => (
          <MatchRow
            key={field}
            disabled={disabled}
            label={t(`files.field.${field}`)}
            required={REQUIRED_FIELDS.includes(field)}
            value={columnNames(t, headings, columns[field])}
            onPress={() => setOpen(field)}
          />
        ))}
      </Divided>
      <OptionSheet
        options={sheets.map((label, value) => ({ label, value }))}
        searchPlaceholder={t('common.search')}
        title={t('files.columns.sheet')}
        value={sheet}
        visible={open === 'sheet'}
        onChange={onSheet}
        onClose={close}
      />
      {IMPORT_FIELDS.includes(open) ? (
        <ColumnsSheet field={open} layout={layout} onChange={onColumns} onClose={close} />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: space(2), minHeight: size.target, paddingVertical: space(1) },
  words: { columnGap: space(4) },
});
