import { formularyDrug, searchFormulary } from '@staffetta/domain/clinical/formulary';
import { use, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Badge } from '#src/components/badge.jsx';
import { Button } from '#src/components/button.jsx';
import { ScrollContext } from '#src/components/frame/scroll-area.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { ListGroup } from '#src/components/list-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { SearchField } from '#src/components/search-field.jsx';
import { useInViewFirst } from '#src/components/searched-rows.js';
import { useFormField } from '#src/forms/use-form-field.js';
import { useWords } from '#src/i18n/use-words.js';

const SHOWN = 6;
const CODE_LIKE = /^[a-z]\d/i;

// A dose typed for one drug must never carry over to another.
export const NO_DRUG = { atcCode: '', dose: '', drugName: '', formularyId: null, route: null, unit: null };

function rowsOf(query, chosen, locale) {
  const found = searchFormulary(query, locale);

  if (chosen) return [found.find(({ drug }) => drug === chosen) ?? { drug: chosen, name: chosen.names[locale] }];

  return found.slice(0, query.trim().length > 1 ? Infinity : SHOWN);
}

/** Finds a drug in the formulary. `onChange` gets the fields to set. */
export function DrugSearch({ form, onChange }) {
  const { format, t } = useWords();
  const scroll = use(ScrollContext);
  const searchRef = useRef(null);
  const { control } = form;
  const formularyId = useWatch({ control, name: 'formularyId' });
  const code = useFormField({ control, messages: { default: t('editor.medications.choose') }, name: 'atcCode' });
  const [query, setQuery] = useState(form.getValues('query') ?? '');
  const answered = useDeferredValue(query);

  const chosen = formularyDrug(formularyId);
  const rows = useInViewFirst(useMemo(() => rowsOf(query, chosen, format.locale), [chosen, format, query]));

  // The cautions above are read first. From the first letter they give way, or the keyboard would cover every match.
  useEffect(() => (query && !chosen ? scroll.keepInView(searchRef) : undefined), [chosen, query, scroll]);

  // The form stores what it is given, which can wait until the matches have been drawn.
  useEffect(() => form.setValue('query', answered), [answered, form]);

  function search(text) {
    setQuery(text);
    if (chosen || code.error) onChange(NO_DRUG);
  }

  function choose({ atcCode, id, units }, drugName) {
    // The unit is filled in only where there is no choice to make, and the route never is.
    if (!chosen)
      onChange({ ...NO_DRUG, atcCode, drugName, formularyId: id, unit: units.length === 1 ? units[0] : null });
  }

  function enterByHand() {
    const field = CODE_LIKE.test(query.trim()) ? 'atcCode' : 'drugName';

    onChange({ ...NO_DRUG, byHand: true, [field]: chosen ? '' : query.trim() });
  }

  return (
    <Column ref={searchRef} collapsable={false} gap={3}>
      <SearchField
        ref={code.ref}
        autoFocus={!chosen}
        error={code.error}
        placeholder={t('editor.medications.search')}
        value={query}
        onChangeText={search}
      />
      <ListGroup>
        {rows.map(({ alias, drug, name }, place) => (
          <ListRow
            key={place}
            selected={drug === chosen}
            subject={drug.id}
            subtitle={name.includes(alias) ? null : alias}
            title={name}
            trailing={<Badge outline label={drug.atcCode} />}
            onPress={() => choose(drug, name)}
          />
        ))}
        {rows.length === 0 ? (
          <ListRow subtitle={t('editor.medications.notFoundHint')} title={t('editor.medications.notFound')} />
        ) : null}
        <Button size="compact" title={t('editor.medications.byHand')} variant="text" onPress={enterByHand} />
      </ListGroup>
    </Column>
  );
}
