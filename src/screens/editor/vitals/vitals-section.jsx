import { readingLevel, SHOWN_SIGNS } from '@staffetta/domain/records/trend';
import { toTypedEntry } from '@staffetta/domain/records/typed-entry';

import { Card } from '#src/components/card.jsx';
import { VitalsTable } from '#src/components/records/vitals-table.jsx';
import { Caption } from '#src/components/text.jsx';
import { useWords } from '#src/i18n/use-words.js';

import { useEditor, useFields } from '../editor-context.js';
import { FullNotice, isFull } from '../entries/entry-list.jsx';
import { NewReading } from './new-reading.jsx';

export function VitalsSection({ readingRef }) {
  const { format, t } = useWords();
  const { startEntry } = useEditor();
  const [readings] = useFields('vitals');

  const wantsRepeat =
    readings.length === 1 && SHOWN_SIGNS.some((sign) => readingLevel(sign, readings[0])) && !readings[0].marks;

  return (
    <>
      {readings.length > 0 ? (
        <Card title={t('record.field.vitals')} trailing={<Caption>{t('editor.vitals.tapToEdit')}</Caption>}>
          <VitalsTable
            readings={readings}
            onPress={(reading) => startEntry('vitals', toTypedEntry('vitals', reading, format))}
          />
          {wantsRepeat ? <Caption>{t('editor.vitals.afterEffort')}</Caption> : null}
        </Card>
      ) : null}
      {isFull(readings) ? (
        <FullNotice />
      ) : (
        <NewReading ref={readingRef} title={t(readings.length > 0 ? 'editor.vitals.new' : 'record.field.vitals')} />
      )}
    </>
  );
}
