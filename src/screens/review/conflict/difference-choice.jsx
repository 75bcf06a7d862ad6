import { describeDifference } from '@staffetta/domain/records/describe-change';

import { Card } from '#src/components/card.jsx';
import { Field } from '#src/components/field.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Grid } from '#src/components/layout/grid.jsx';
import { useRowLookup } from '#src/components/records/use-row-lookup.js';
import { Picked } from '#src/forms/form-fields.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { space } from '#src/theme/metrics.js';
import { useLargeText } from '#src/theme/use-large-text.js';

import { SideOption } from './side-option.jsx';

const LONGEST_SIDE_BY_SIDE = 80;

/** Says what a choice does wherever it loses an entry, could count one twice, or was made for the coordinator. */
function hintOf(difference, choice, names, t) {
  const { a, b, list, suggested } = difference;

  if (!choice) return null;
  if (choice === 'both') return t(list ? 'review.conflict.hint.both' : 'review.conflict.hint.joined');
  if (choice === suggested) return t(a && b ? 'review.conflict.hint.changed' : 'review.conflict.hint.added');
  if (!list) return null;

  const other = choice === 'a' ? 'b' : 'a';

  return difference[other] ? t('review.conflict.hint.dropped', { name: names[other] }) : null;
}

function Sides({ difference, error, names, onChange, ref, value: chosen }) {
  const words = useWords();
  const { participantOf } = useRowLookup();
  const isLargeText = useLargeText();

  const { t } = words;
  const { label, ...values } = describeDifference(difference, words, participantOf);
  const isLong = Object.values(values).some((value) => value?.length > LONGEST_SIDE_BY_SIDE);
  const option = (choice) => ({ onPress: () => onChange(choice), selected: chosen === choice });

  return (
    <Card>
      <Field ref={ref} error={error} hint={hintOf(difference, chosen, names, t)} label={label}>
        <Column aria-label={label} gap={2} role="radiogroup" style={{ marginVertical: space(1) }}>
          <Grid columns={isLong || isLargeText ? 1 : 2}>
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

export function DifferenceChoice(props) {
  const { t } = useWords();

  return <Picked as={Sides} messages={{ default: t('review.conflict.chooseOne') }} {...props} />;
}
