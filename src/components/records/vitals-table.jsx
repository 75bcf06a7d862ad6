import { describeSign, describeVital } from '@staffetta/domain/records/describe';
import { inTimeOrder } from '@staffetta/domain/records/timeline';
import { hasSign, readingLevel, SHOWN_SIGNS } from '@staffetta/domain/records/trend';
import { useWindowDimensions, View } from 'react-native';

import { usePhoneNow } from '#src/hooks/use-phone-now.js';
import { useWords } from '#src/i18n/use-words.js';
import { makeStyles } from '#src/theme/make-styles.js';
import { radius, size, space } from '#src/theme/metrics.js';

import { Badge } from '../badge.jsx';
import { Icon } from '../icon.jsx';
import { Column } from '../layout/column.jsx';
import { Row } from '../layout/row.jsx';
import { Divided } from '../list-group.jsx';
import { Text } from '../text.jsx';
import { Touchable } from '../touchable.jsx';

// A temperature never takes a column, since its site must be read with it.
const COLUMN_SIGNS = ['hr', 'bp', 'spo2', 'gcs', 'rr'];
const COLUMNS = 4;
const TIME_WIDTH = 48;

const numberOf = (sign, reading) => reading[sign === 'bp' ? 'sbp' : sign];

function trendIcon(sign, reading, earlier) {
  const last = earlier.findLast((each) => hasSign(sign, each)) ?? {};
  const change = numberOf(sign, reading) - numberOf(sign, last);

  if (!change) return null;

  return change > 0 ? 'arrow-up' : 'arrow-down';
}

function levelWord(sign, reading, { t }) {
  const level = readingLevel(sign, reading);

  return level && t(`vocabulary.${level}.${sign}`);
}

/** "FC 138 alta". A mark says more than "low" would, so it stands alone. */
const withLevel = (sign, reading, words) =>
  [describeSign(sign, reading, words), numberOf(sign, reading) != null && levelWord(sign, reading, words)]
    .filter(Boolean)
    .join(' ');

function Cell({ earlier, reading, sign }) {
  const words = useWords();
  const styles = useStyles();

  const level = levelWord(sign, reading, words);
  const isNumber = numberOf(sign, reading) != null;
  const icon = trendIcon(sign, reading, earlier);
  const quiet = level ? 'warning' : 'secondary';

  return (
    <Column align="center" style={[styles.cell, !!level && styles.flagged]}>
      <Row>
        <Text
          align="center"
          tone={isNumber && !level ? 'text' : quiet}
          variant={isNumber ? 'label' : 'small'}
          weight={level ? 'bold' : 'regular'}
        >
          {describeVital(sign, reading, words) ?? '–'}
        </Text>
        {icon ? <Icon name={icon} size={13} tone={quiet} /> : null}
      </Row>
      {level && isNumber ? (
        <Text tone="warning" variant="small" weight="semibold">
          {level}
        </Text>
      ) : null}
    </Column>
  );
}

/** A row for each reading, oldest first. The signs that find no column go on a line under it. */
export function VitalsTable({ onPress, readings }) {
  const words = useWords();
  const styles = useStyles();
  const now = usePhoneNow();
  const { fontScale } = useWindowDimensions();

  const { format, t } = words;
  const rows = inTimeOrder(readings);
  const taken = COLUMN_SIGNS.filter((sign) => rows.some((reading) => hasSign(sign, reading)));
  const columns = taken.slice(0, Math.min(COLUMNS, Math.floor(COLUMNS / fontScale)));
  const time = { width: TIME_WIDTH * fontScale };

  // Columns share the width by their longest word, so that none breaks in the middle.
  const shares = columns.map((sign) => {
    const texts = rows.flatMap((reading) => describeVital(sign, reading, words)?.split(' ') ?? []);

    return { flex: 3 + Math.max(4, ...texts.map((text) => text.length)) };
  });

  function drawRow(reading, index) {
    const signs = SHOWN_SIGNS.filter((sign) => hasSign(sign, reading));
    const others = signs.filter((sign) => !columns.includes(sign));
    const at = format.when(reading.at, now);
    const spoken = [at, ...signs.map((sign) => withLevel(sign, reading, words))].join(', ');

    // Bare numbers mean nothing when read out, so the button that names them lies over the cells.
    return (
      <View key={reading.id}>
        <View
          style={styles.row}
          {...(onPress ? { 'aria-hidden': true } : { accessible: true, 'aria-label': spoken, role: 'group' })}
        >
          <Row>
            <Text style={time} variant="label" weight="semibold">
              {at}
            </Text>
            {columns.map((sign, column) => (
              <Column key={sign} align="center" style={shares[column]}>
                <Cell earlier={rows.slice(0, index)} reading={reading} sign={sign} />
              </Column>
            ))}
          </Row>
          {others.length > 0 ? (
            <Row wrap gap={1} justify="flex-end">
              {others.map((sign) => (
                <Badge
                  key={sign}
                  label={withLevel(sign, reading, words)}
                  tone={readingLevel(sign, reading) ? 'warning' : 'neutral'}
                />
              ))}
            </Row>
          ) : null}
        </View>
        {onPress ? (
          <Touchable
            aria-label={spoken}
            pressedStyle={styles.pressed}
            style={styles.target}
            onPress={() => onPress(reading)}
          />
        ) : null}
      </View>
    );
  }

  return (
    <View>
      <Divided>
        <Row aria-hidden style={styles.head}>
          <Text style={time} tone="secondary" variant="small">
            {t('record.entryField.at')}
          </Text>
          {columns.map((sign, column) => (
            <Text key={sign} align="center" style={shares[column]} tone="secondary" variant="small">
              {t(`vocabulary.vitalShort.${sign}`)}
            </Text>
          ))}
        </Row>
        {rows.map(drawRow)}
      </Divided>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  head: { paddingBottom: space(1.5) },
  row: { gap: space(1), justifyContent: 'center', minHeight: size.target, paddingVertical: space(1.5) },
  target: { inset: 0, position: 'absolute' },
  pressed: { backgroundColor: colors.card, opacity: 0.4 },
  cell: { borderRadius: radius.badge, maxWidth: '100%', paddingVertical: space(0.5) },
  flagged: { backgroundColor: colors.warningTint, paddingHorizontal: space(1.25) },
}));
