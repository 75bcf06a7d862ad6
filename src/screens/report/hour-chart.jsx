import { View } from 'react-native';

import { Card } from '#src/components/card.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Caption, Text } from '#src/components/text.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { makeStyles } from '#src/theme/make-styles.js';

const TALLEST = 72;

// Twelve columns leave no room for larger text; the spoken label has every figure.
const TICK = { align: 'center', allowFontScaling: false, variant: 'small' };

function Strip({ columns, days }) {
  const { t } = useWords();
  const styles = useStyles();

  const spoken = columns
    .filter(({ count }) => count > 0)
    .map(({ count, time }) => `${time}, ${count} ${t('report.figures.records', { count })}`);

  return (
    <Column gap={1}>
      <Caption>{days}</Caption>
      <Row accessible align="flex-end" aria-label={spoken.join('; ')} role="img">
        {columns.map(({ count, hour, key, length }) => (
          <Column key={key} grow align="center">
            {count > 0 ? (
              <>
                <Text {...TICK} style={styles.count}>
                  {count}
                </Text>
                <View style={[styles.column, { height: TALLEST * length }]} />
              </>
            ) : null}
            <View style={styles.axis}>
              <Text {...TICK} tone="secondary" weight="regular">
                {hour}
              </Text>
            </View>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

export function HourChart({ strips }) {
  const { t } = useWords();

  return (
    <Card gap={2.5} title={t('report.byHour')}>
      {strips.map(({ key, ...strip }) => (
        <Strip key={key} {...strip} />
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  count: { width: 40 },
  column: {
    backgroundColor: colors.primary,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    minHeight: 2,
    width: '72%',
  },
  axis: { alignSelf: 'stretch', borderColor: colors.hairline, borderTopWidth: 1, paddingTop: 2 },
}));
