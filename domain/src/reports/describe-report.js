// The report in words, for the screen and the PDF alike. `words.format` must be in the event's time zone.
import { describeDose, describeField, dotted } from '../records/describe.js';
import { countedName } from './doses.js';
import { NON_PARTICIPANTS } from './encounters.js';
import { hourStrips } from './hours.js';

function describeRates({ rates, denominator }, { t, format }) {
  const { kind, count } = denominator;
  // One decimal is how races are published, but it would print one encounter in a city marathon as 0.0.
  const decimals = Object.values(rates).some(({ rate }) => rate > 0 && rate < 1) ? 2 : 1;
  const figure = (value) => format.number(value, decimals);

  return {
    title: t(`report.rate.title.${kind}`),
    basis: count > 0 ? t(`report.rate.basis.${kind}`, { people: format.number(count) }) : t('report.rate.basis.none'),
    rows: Object.entries(rates).map(([key, { count: encounters, rate, lower, upper }]) => ({
      key,
      label: t(`report.rate.${key}`),
      value: rate == null ? '–' : figure(rate),
      interval: rate == null ? null : t('report.rate.interval', { lower: figure(lower), upper: figure(upper) }),
      encounters: `${format.number(encounters)} ${t('report.figures.records', { count: encounters })}`,
    })),
  };
}

function describeCharts(report, words) {
  const { t, format } = words;
  const labels = {
    byClass: ({ key }) => describeField('schwellnus', key, words),
    byOutcome: ({ key }) => describeField('outcome', key, words),
    byComplaint: ({ key }) => describeField('complaint', key, words),
    byStation: ({ name }) => name ?? t('report.noStation'),
  };

  function percent(count) {
    const share = (100 * count) / report.records;

    return share > 0 && share < 1 ? '<1%' : `${Math.round(share)}%`;
  }

  return Object.entries(labels).map(([key, labelOf]) => ({
    key,
    title: t(`report.${key}`),
    bars: report[key].map((row) => ({
      key: row.key,
      label: labelOf(row),
      value: format.number(row.count),
      percent: percent(row.count),
      length: row.count / report.records,
      severity: key === 'byClass' ? row.key : null,
    })),
  }));
}

function describeHours({ byHour }, { format }) {
  const most = Math.max(...byHour.map(({ count }) => count));

  return hourStrips(byHour).map((strip) => ({
    key: strip[0].at,
    days: format.dateRange(strip[0].at, strip.findLast(({ count }) => count > 0).at),
    columns: strip.map(({ at, count }) => {
      const time = format.time(at);

      return { key: at, time, hour: time.slice(0, 2), count, length: count / most };
    }),
  }));
}

function describeDrug(drug, words) {
  const { t, format } = words;
  const total = Object.entries(drug.totals).map(([unit, dose]) => describeDose({ unit, dose }, words));

  return {
    label: countedName(drug, words),
    detail: dotted([
      drug.atcCode && t('record.atc', { code: drug.atcCode }),
      total.length > 0 && t('report.total', { amount: total.join(' + ') }),
    ]),
    value: `${format.number(drug.count)} ${t('report.doses', { count: drug.count })}`,
  };
}

function describeApart({ apart }, words) {
  const { t, format } = words;
  const times = (name, count) => count > 0 && `${name}: ${format.number(count)}`;

  return [
    { label: t('report.apart.drafts'), detail: '', value: format.number(apart.drafts) },
    ...NON_PARTICIPANTS.map((kind) => ({
      label: t(`report.apart.${kind}`),
      detail: dotted([
        ...apart[kind].byClass.map(({ key, count }) => times(`${t(`vocabulary.severity.${key}`)} (${key})`, count)),
        ...apart[kind].drugs.map((drug) => times(countedName(drug, words), drug.count)),
      ]),
      value: format.number(apart[kind].count),
    })),
  ];
}

/** A bar's or a column's `length` runs from 0 to 1. */
export function describeReport(report, words) {
  const { t, format } = words;
  const { records, participants, unidentified, undecided, byOutcome, madeAt, event } = report;
  const transfers = byOutcome.find(({ key }) => key === 'transferred_hospital').count;

  return {
    caution: undecided > 0 ? t('report.undecided', { count: undecided }) : null,
    figures: Object.entries({ records, participants, transfers }).map(([key, count]) => ({
      key,
      value: format.number(count),
      label: t(`report.figures.${key}`, { count }),
    })),
    rates: describeRates(report, words),
    charts: records > 0 ? describeCharts(report, words) : [],
    hours: describeHours(report, words),
    drugs: report.drugs.map((drug) => describeDrug(drug, words)),
    apart: describeApart(report, words),
    method: [
      t('report.method.counting'),
      unidentified > 0 && t('report.method.unidentified', { count: unidentified }),
      t('report.method.interval'),
      t('report.method.asOf', { time: format.dateTime(madeAt), zone: event.timeZone.replaceAll('_', ' ') }),
    ].filter(Boolean),
  };
}
