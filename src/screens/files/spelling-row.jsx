import { useState } from 'react';

import { ListGroup } from '#src/components/list-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { Sheet } from '#src/components/sheet.jsx';
import { useWords } from '#src/i18n/use-words.js';

const listed = ({ names }) => names.join(', ');

/** An old text format does not say how its accents are written, but a person sees at once which spelling is right. */
export function SpellingRow({ disabled, layout: { encoding, spellings }, onChange }) {
  const { t } = useWords();
  const [isOpen, setOpen] = useState(false);

  const current = spellings.find((spelling) => spelling.encoding === encoding);

  function choose(spelling) {
    setOpen(false);
    if (spelling !== current) onChange(spelling.encoding);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          disabled={disabled}
          icon="spellcheck"
          subtitle={t('files.spelling.check')}
          title={listed(current)}
          tone="warning"
          onPress={() => setOpen(true)}
        />
      </ListGroup>
      {isOpen ? (
        <Sheet subtitle={t('files.spelling.hint')} title={t('files.spelling.title')} onClose={() => setOpen(false)}>
          <ListGroup>
            {spellings.map((spelling) => (
              <ListRow
                key={spelling.encoding}
                selected={spelling === current}
                subtitle={t(`files.spelling.encoding.${spelling.encoding}`)}
                title={listed(spelling)}
                onPress={() => choose(spelling)}
              />
            ))}
          </ListGroup>
        </Sheet>
      ) : null}
    </>
  );
}
