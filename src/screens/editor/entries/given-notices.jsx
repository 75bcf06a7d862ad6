import { dosesRepeatedBy, isNsaid, possibleNsaids } from '@staffetta/domain/participants/earlier-care';
import { dotted, entryPhrases } from '@staffetta/domain/records/describe';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '#src/components/icon.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Notice } from '#src/components/notice.jsx';
import { Caption, Text } from '#src/components/text.jsx';
import { Touchable } from '#src/components/touchable.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { makeStyles } from '#src/theme/make-styles.js';
import { radius, space } from '#src/theme/metrics.js';
import { maxFontScale, typography } from '#src/theme/typography.js';

const LINES = 2;
const BRIEF = { maxFontSizeMultiplier: maxFontScale.header, numberOfLines: 1 };
const WHOLE = { flexShrink: 0 };
const TEXT_HEIGHT = typography.heading.lineHeight + LINES * typography.caption.lineHeight;

function DoseList({ doses, tone }) {
  return doses.map(({ ago, key, what, where }) => (
    <View key={key}>
      <Text tone={tone} variant="caption" weight="bold">
        {what}
      </Text>
      <Caption tone={tone}>{dotted([ago, where])}</Caption>
    </View>
  ));
}

/** One line, in which only the name can be cut short: 500 mL must never read as 50. */
function BriefDose({ dose, lead, tone }) {
  const words = useWords();
  const { name = dose.what, ...amount } = dose.unit ? entryPhrases('medications', dose, words) : {};

  return (
    <Row gap={1}>
      <Caption {...BRIEF} tone={tone}>
        {dotted([lead, name])}
      </Caption>
      <Caption {...BRIEF} style={WHOLE} tone={tone} weight="bold">
        {Object.values(amount).join(' ')}
      </Caption>
    </Row>
  );
}

function Digest({ caveat, doses, tone }) {
  const [first, ...earlier] = doses;
  // The latest NSAID is never among those folded away.
  const nsaid = doses.find(({ atcCode }) => isNsaid(atcCode));
  const second = earlier.includes(nsaid) ? nsaid : earlier[0];

  if (!first) return <Caption numberOfLines={LINES}>{caveat}</Caption>;

  return (
    <>
      <BriefDose dose={first} lead={second ? first.ago : null} tone={tone} />
      {second ? (
        <BriefDose dose={second} lead={second.ago} tone={tone} />
      ) : (
        <Caption {...BRIEF} tone={tone}>
          {dotted([first.ago, first.where])}
        </Caption>
      )}
    </>
  );
}

/** One height until it is pressed: the server's answer must not move the list of drugs under a finger. */
export function GivenSummary({ given }) {
  const { t } = useWords();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [isOpen, setIsOpen] = useState(false);

  const { caveat, doses, reach } = given;
  const hasDoses = doses.length > 0;
  const Surface = hasDoses ? Touchable : View;
  const isCutOff = reach === 'phone' || reach === 'stale';
  const tone = hasDoses ? 'warning' : 'secondary';
  const none = reach === 'server' ? 'care.given.none' : 'care.given.unknown';
  const some = reach === 'server' ? 'care.given.title' : 'care.given.partial';

  return (
    <Surface
      style={[styles.summary, hasDoses && styles.given]}
      {...(hasDoses && { 'aria-expanded': isOpen, onPress: () => setIsOpen(!isOpen) })}
    >
      <Icon name={isCutOff ? 'cloud-off-outline' : 'history'} tone={tone} />
      <Column grow gap={isOpen ? 1.5 : 0} justify="center" style={{ minHeight: TEXT_HEIGHT * fontScale }}>
        <Text {...BRIEF} tone={hasDoses ? tone : 'text'} variant="heading">
          {t(hasDoses ? some : none)}
        </Text>
        {isOpen && hasDoses ? (
          <>
            <DoseList doses={doses} tone={tone} />
            <Text variant="caption">{caveat}</Text>
          </>
        ) : (
          <Digest caveat={caveat} doses={doses} tone={tone} />
        )}
      </Column>
      {hasDoses ? (
        <Column align="center">
          {doses.length > LINES && !isOpen ? (
            <Text tone={tone} variant="label">
              {t('care.given.more', { more: doses.length - LINES })}
            </Text>
          ) : null}
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone={tone} />
        </Column>
      ) : null}
    </Surface>
  );
}

function NsaidCaution({ doses }) {
  const { t } = useWords();

  const suspects = possibleNsaids(doses);
  const isKnown = suspects.some(({ atcCode }) => atcCode);
  const tone = isKnown ? 'danger' : 'warning';
  // With nothing on record it still asks: posts can be out of touch, and runners carry their own.
  const doubt = suspects.length > 0 ? 'care.given.maybeNsaid' : 'care.given.askNsaid';

  return (
    <Notice title={t(isKnown ? 'care.given.nsaid' : doubt)} tone={tone}>
      <DoseList doses={suspects} tone={tone} />
      <Text variant="caption">{t('editor.medications.nsaid')}</Text>
    </Notice>
  );
}

/** What to weigh before giving the chosen drug. It informs, and never stops the entry. */
export function DrugCautions({ doses, ...drug }) {
  const { t } = useWords();

  if (isNsaid(drug.atcCode)) return <NsaidCaution doses={doses} />;

  const repeated = dosesRepeatedBy(drug, doses);

  return repeated.length > 0 ? (
    <Notice title={t('care.given.same')} tone="warning">
      <DoseList doses={repeated} tone="warning" />
    </Notice>
  ) : null;
}

const useStyles = makeStyles(({ colors }) => ({
  summary: {
    alignItems: 'center',
    backgroundColor: colors.neutralTint,
    borderRadius: radius.card,
    flexDirection: 'row',
    gap: space(2.5),
    paddingHorizontal: space(3),
    paddingVertical: space(2),
  },
  given: { backgroundColor: colors.warningTint },
}));
