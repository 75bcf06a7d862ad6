import { dotted } from '@staffetta/domain/records/describe';
import { SHOWN_SIGNS, trendOf } from '@staffetta/domain/records/trend';
import { useState } from 'react';

import { useWords } from '#src/i18n/use-words.js';

import { Card } from '../card.jsx';
import { ChoiceGrid } from '../choice-grid.jsx';
import { Icon } from '../icon.jsx';
import { Row } from '../layout/row.jsx';
import { Segmented } from '../segmented.jsx';
import { Text } from '../text.jsx';
import { TrendChart } from './trend-chart.jsx';

const LEVEL_ICONS = { high: 'triangle', low: 'triangle-down' };
const MOST_IN_A_ROW = 5;
const TELLING_SIGNS = { altitude: 'spo2', breathing: 'spo2', cold: 'tempC', head_injury: 'gcs', heat: 'tempC' };

const pointsOf = ({ series }) => series.flatMap(({ points }) => points);
const shareOutOfRange = (chart) => pointsOf(chart).filter(({ level }) => level).length / pointsOf(chart).length;

/** A chart for each sign that was taken more than once. */
function chartsOf(record) {
  const trend = trendOf(record);

  return SHOWN_SIGNS.map((shown) => ({
    sign: shown,
    series: trend.filter(({ sign }) => (shown === 'bp' ? ['sbp', 'dbp'].includes(sign) : sign === shown)),
  })).filter(({ series }) => series.some(({ points }) => points.length > 1));
}

function spokenTrend(series, { t, format }) {
  const spokenPoint = (sign, { at, level, mark, value }) =>
    [
      format.time(at),
      mark ? t(`vocabulary.mark.${mark}`) : format.plain(value),
      !mark && level && t(`vocabulary.${level}.${sign}`),
    ]
      .filter(Boolean)
      .join(' ');

  return dotted(
    series.map(({ sign, points }) =>
      t('common.labelled', {
        label: t(`vocabulary.vital.${sign}`),
        value: points.map((point) => spokenPoint(sign, point)).join('; '),
      }),
    ),
  );
}

function SignChoice({ signs, ...choice }) {
  const { t } = useWords();

  const label = t('interventions.page.trendSign');
  const options = signs.map((sign) => ({
    label: t(`vocabulary.vitalShort.${sign}`),
    spokenLabel: dotted([t(`vocabulary.vitalShort.${sign}`), t(`vocabulary.vital.${sign}`)]),
    value: sign,
  }));

  if (signs.length <= MOST_IN_A_ROW) return <Segmented label={label} options={options} {...choice} />;

  return <ChoiceGrid options={options} spokenLabel={label} {...choice} />;
}

/** Opens on the sign that the complaint is followed by, or else on the one that was most often out of range. */
export function TrendCard({ record }) {
  const words = useWords();
  const [chosen, setChosen] = useState(TELLING_SIGNS[record.complaint]);

  const { t } = words;
  const charts = chartsOf(record);

  if (charts.length === 0) return null;

  const chart =
    charts.find(({ sign }) => sign === chosen) ??
    charts.reduce((worst, next) => (shareOutOfRange(next) > shareOutOfRange(worst) ? next : worst));
  const levels = Object.keys(LEVEL_ICONS).filter((level) =>
    pointsOf(chart).some((point) => point.level === level && !point.mark),
  );

  return (
    <Card
      gap={2.5}
      title={t(`vocabulary.vital.${chart.sign}`)}
      trailing={
        <Row gap={2.5}>
          {levels.map((level) => (
            <Row key={level} aria-hidden gap={1}>
              <Icon name={LEVEL_ICONS[level]} size={12} tone="warning" />
              <Text tone="warning" variant="small">
                {t(`vocabulary.${level}.${chart.sign}`)}
              </Text>
            </Row>
          ))}
          <Text tone="secondary" variant="small">
            {t(`vocabulary.vitalUnit.${chart.sign}`)}
          </Text>
        </Row>
      }
    >
      <TrendChart label={spokenTrend(chart.series, words)} series={chart.series} />
      {charts.length > 1 ? (
        <SignChoice signs={charts.map(({ sign }) => sign)} value={chart.sign} onChange={setChosen} />
      ) : null}
    </Card>
  );
}
