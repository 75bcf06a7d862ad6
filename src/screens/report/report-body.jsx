import { useNavigation } from '@react-navigation/native';
import { describeReport } from '@staffetta/domain/reports/describe-report';
import { createFormat } from '@staffetta/domain/words/format';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { Card } from '#src/components/card.jsx';
import { CountTile } from '#src/components/count-tile.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Notice } from '#src/components/notice.jsx';
import { Section } from '#src/components/section.jsx';
import { Summary } from '#src/components/summary.jsx';
import { Caption, Text } from '#src/components/text.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';

import { BarChart } from './bar-chart.jsx';
import { HourChart } from './hour-chart.jsx';
import { RatesCard } from './rates-card.jsx';

const FIGURE_WIDTH = 96;

function CountsCard({ empty, rows, title }) {
  return (
    <Card gap={2.5} title={title}>
      {rows.map(({ detail, label, value }) => (
        <Row key={label + detail} accessible align="flex-start" gap={3}>
          <Column grow>
            <Text>{label}</Text>
            <Caption>{detail}</Caption>
          </Column>
          <Text weight="bold">{value}</Text>
        </Row>
      ))}
      {rows.length === 0 ? <Text tone="secondary">{empty}</Text> : null}
    </Card>
  );
}

export function ReportBody({ onEditStarters, report }) {
  const { i18n, t } = useWords();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const { apart, caution, charts, drugs, figures, hours, method, rates } = useMemo(
    () => describeReport(report, { format: createFormat(i18n.language, { timeZone: report.event.timeZone }), t }),
    [i18n.language, report, t],
  );

  return (
    <>
      <Row wrap align="stretch" gap={2}>
        {figures.map(({ key, ...figure }) => (
          <CountTile key={key} style={{ flexBasis: FIGURE_WIDTH * fontScale }} {...figure} />
        ))}
      </Row>
      {caution ? (
        <Notice
          action={{ onPress: () => navigation.navigate(ROUTES.reviews), title: t('sharing.openReviews') }}
          message={caution}
          tone="warning"
        />
      ) : null}
      <RatesCard hasStarters={report.denominator.kind === 'starters'} rates={rates} onEdit={onEditStarters} />
      {report.records > 0 ? (
        <>
          {charts.map(({ key, ...chart }) => (
            <BarChart key={key} {...chart} />
          ))}
          <HourChart strips={hours} />
          <CountsCard empty={t('report.noDrugs')} rows={drugs} title={t('report.drugs')} />
        </>
      ) : (
        <Card>
          <Summary icon="chart-bar" message={t('report.emptyHint')} title={t('report.empty')} tone="neutral" />
        </Card>
      )}
      <CountsCard rows={apart} title={t('report.apart.title')} />
      <Section title={t('report.method.title')}>
        {method.map((sentence) => (
          <Caption key={sentence}>{sentence}</Caption>
        ))}
      </Section>
    </>
  );
}
