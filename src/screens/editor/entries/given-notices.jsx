import { makeStyles } from '@rneui/themed';
import { dosesRepeatedBy, isNsaid } from '@staffetta/domain/participants/earlier-care';
import { dotted } from '@staffetta/domain/records/describe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '#src/components/icon.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Notice } from '#src/components/notice.jsx';
import { Text } from '#src/components/text.jsx';
import { Touchable } from '#src/components/touchable.jsx';
import { radius, space } from '#src/theme/metrics.js';
import { typography } from '#src/theme/typography.js';

const LINES = 2;
const TEXT_HEIGHT = typography.heading.lineHeight + LINES * typography.caption.lineHeight;

const inFull = ({ ago, what, where }) => dotted([what, ago, where]);

function linesOf({ caveat, doses }, isOpen) {
  if (isOpen || doses.length === 0) return [...doses.map(inFull), caveat];
  if (doses.length === 1) return [doses[0].what, dotted([doses[0].ago, doses[0].where])];

  return doses.slice(0, LINES).map(({ ago, what }) => dotted([ago, what]));
}

/** One height until it is pressed: the server's answer must not move the list of drugs under a finger. */
export function GivenSummary({ given }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [isOpen, setIsOpen] = useState(false);

  const { doses, isIdentified, reach } = given;
  const hasDoses = doses.length > 0;

  if (!hasDoses && !isIdentified) return null;

  const Surface = hasDoses ? Touchable : View;
  const isPartial = reach === 'phone' || reach === 'stale';
  const tone = hasDoses ? 'warning' : 'secondary';
  const none = reach === 'server' ? 'care.given.none' : 'care.given.unknown';
  const lines = linesOf({ caveat: isIdentified ? given.caveat : t('care.given.unidentified'), doses }, isOpen);

  return (
    <Surface
      style={[styles.summary, hasDoses && styles.given]}
      {...(hasDoses && { 'aria-expanded': isOpen, onPress: () => setIsOpen(!isOpen) })}
    >
      <Icon name={isPartial ? 'cloud-off-outline' : 'history'} tone={tone} />
      <Column grow justify="center" style={{ minHeight: TEXT_HEIGHT * fontScale }}>
        <Text numberOfLines={1} tone={hasDoses ? tone : 'text'} variant="heading">
          {t(hasDoses ? 'care.given.title' : none)}
        </Text>
        {lines.map((line, index) => (
          <Text key={index} numberOfLines={isOpen ? undefined : LINES / lines.length} tone={tone} variant="caption">
            {line}
          </Text>
        ))}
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

/** What to weigh before giving the chosen drug. It informs, and never stops the entry. */
export function DrugCautions({ atcCode, doses, formularyId }) {
  const { t } = useTranslation();

  const isCautioned = isNsaid(atcCode);
  const repeated = dosesRepeatedBy({ atcCode, formularyId }, doses);
  const tone = isCautioned ? 'danger' : 'warning';

  if (repeated.length === 0) {
    return isCautioned ? <Notice message={t('editor.medications.nsaid')} tone="warning" /> : null;
  }

  return (
    <Notice title={t(isCautioned ? 'care.given.nsaid' : 'care.given.same')} tone={tone}>
      {repeated.map((dose) => (
        <Text key={dose.key} tone={tone} variant="caption" weight="semibold">
          {inFull(dose)}
        </Text>
      ))}
      {isCautioned ? <Text variant="caption">{t('editor.medications.nsaid')}</Text> : null}
    </Notice>
  );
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
