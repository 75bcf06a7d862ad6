import { describeDifference } from '@staffetta/domain/records/describe-change';
import { use, useImperativeHandle, useRef } from 'react';

import { Card } from '#src/components/card.jsx';
import { Field } from '#src/components/field.jsx';
import { ScrollContext } from '#src/components/frame/scroll-area.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Grid } from '#src/components/layout/grid.jsx';
import { useRowLookup } from '#src/components/records/use-row-lookup.js';
import { useFormField } from '#src/forms/use-form-field.js';
import { useWords } from '#src/i18n/use-words.js';
import { space } from '#src/theme/metrics.js';

import { SideOption } from './side-option.jsx';

const LONGEST_SIDE_BY_SIDE = 80;

/** Says what a choice does wherever it loses an entry, could count one twice, or was made for the coordinator. */
function hintOf(difference, choice, names, t) {
  const { a, b, list, suggested } = difference;

  if (!choice) return null;
  if (choice === 'both') return t('review.conflict.hint.both');
  if (choice === suggested) return t(a && b ? 'review.conflict.hint.changed' : 'review.conflict.hint.added');
  if (!list) return null;

  const other = choice === 'a' ? 'b' : 'a';

  return difference[other] ? t('review.conflict.hint.dropped', { name: names[other] }) : null;
}

export function DifferenceChoice({ control, difference, name, names }) {
  const words = useWords();
  const scroll = use(ScrollContext);
  const viewRef = useRef(null);
  const { participantOf } = useRowLookup();
  const field = useFormField({ control, messages: { default: words.t('review.conflict.chooseOne') }, name });

  useImperativeHandle(field.ref, () => ({ focus: () => scroll.scrollTo(viewRef) }), [scroll]);

  const { t } = words;
  const { label, ...values } = describeDifference(difference, words, participantOf);
  const isLong = Object.values(values).some((value) => value?.length > LONGEST_SIDE_BY_SIDE);
  const option = (choice) => ({ onPress: () => field.onChange(choice), selected: field.value === choice });

  return (
    <Card>
      <Field ref={viewRef} error={field.error} hint={hintOf(difference, field.value, names, t)} label={label}>
        <Column aria-label={label} gap={2} role="radiogroup" style={{ marginVertical: space(1) }}>
          <Grid columns={isLong ? 1 : 2}>
            {['a', 'b'].map((side) => (
              <SideOption
                key={side}
                name={names[side]}
                value={values[side] ?? t('review.conflict.leaveOut')}
                {...option(side)}
              />
            ))}
          </Grid>
          {difference.choices.includes('both') ? (
            <SideOption name={t('review.conflict.keepBoth')} {...option('both')} />
          ) : null}
        </Column>
      </Field>
    </Card>
  );
}
