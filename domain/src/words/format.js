// Under Vite, the usual `moment` and `moment/locale/it` are two copies, and dates silently stay English.
import moment from 'moment/moment.js';
import 'moment/locale/it.js';

import { looksGrouped } from '../clinical/typed-number.js';

const CONVENTIONS = {
  en: { decimal: '.', group: ',', days: 'days', ago: 'ago', justNow: 'just now', west: 'W' },
  it: { decimal: ',', group: '.', days: 'giorni', ago: 'fa', justNow: 'adesso', west: 'O' },
};

const JUST_NOW_MS = 5000;

/** moment knows only the device's zone and UTC, so another zone's wall clock is read from Intl and held as UTC. */
export function wallClockIn(timeZone) {
  const clock = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    second: '2-digit',
    hourCycle: 'h23',
  });

  return (at) => moment.utc(clock.format(new Date(at)), 'DD/MM/YYYY, HH:mm:ss');
}

function dateFormats(locale, timeZone) {
  const wallClock = timeZone ? wallClockIn(timeZone) : (at) => moment(new Date(at));
  const show = (at, pattern) => wallClock(at).locale(locale).format(pattern);
  const same = (unit, one, other) => wallClock(one).isSame(wallClock(other), unit);
  const time = (at) => show(at, 'HH:mm');
  const date = (at) => show(at, 'D MMM YYYY');
  const dateTime = (at) => show(at, 'D MMM YYYY, HH:mm');

  /** The time, with its day only when that is not the day of `now`. */
  function when(at, now = Date.now()) {
    if (same('day', at, now)) return time(at);

    return same('year', at, now) ? show(at, 'D MMM, HH:mm') : dateTime(at);
  }

  function dateRange(start, end) {
    if (same('day', start, end)) return date(start);
    if (same('month', start, end)) return `${show(start, 'D')}–${date(end)}`;

    return `${same('year', start, end) ? show(start, 'D MMM') : date(start)} – ${date(end)}`;
  }

  function timeRange(start, end, now) {
    if (!end || dateTime(start) === dateTime(end)) return when(start, now);

    return same('day', start, end) ? `${when(start, now)}–${time(end)}` : `${when(start, end)} – ${when(end, start)}`;
  }

  return { time, exactTime: (at) => show(at, 'HH:mm:ss'), date, dateTime, when, dateRange, timeRange };
}

function spanFormats(conventions) {
  function duration(ms) {
    const seconds = Math.max(0, Math.floor(ms / 1000));
    const minutes = Math.floor(seconds / 60);
    const hours = Math.floor(minutes / 60);

    if (seconds < 60) return `${seconds} s`;
    if (minutes < 60) return `${minutes} min`;
    if (hours >= 48) return `${Math.floor(hours / 24)} ${conventions.days}`;

    return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${minutes % 60} min`;
  }

  /** A time from a phone whose clock runs ahead reads as just now. */
  function ago(at, now = Date.now()) {
    const elapsed = new Date(now) - new Date(at);

    return elapsed < JUST_NOW_MS ? conventions.justNow : `${duration(elapsed)} ${conventions.ago}`;
  }

  return { duration, ago };
}

function numberFormats({ decimal, group, west }) {
  const digits = (value, decimals) =>
    decimals == null ? value.toFixed(10).replace(/\.?0+$/, '') : value.toFixed(decimals);

  /** For counts and measures. Without `decimals`, it shows those that the value has. */
  function number(value, decimals) {
    const [whole, ...fraction] = digits(value, decimals).split('.');

    return [whole.replace(/\B(?=(\d{3})+$)/g, group), ...fraction].join(decimal);
  }

  /** For doses and inputs, where nothing may look like thousands: 1000 is never grouped, and 1.125 is 1.1250. */
  function plain(value) {
    if (value == null) return '';

    const text = digits(value).replace('.', decimal);

    return looksGrouped(text) ? `${text}0` : text;
  }

  const distance = (metres) =>
    Math.round(metres) < 1000 ? `${Math.round(metres)} m` : `${number(Math.round(metres / 100) / 10)} km`;

  // A decimal point in both languages: these get typed into maps and read out to rescuers.
  const degrees = (value, positive, negative) => `${Math.abs(value).toFixed(5)}° ${value < 0 ? negative : positive}`;

  function minutesAndSeconds(value, positive, negative) {
    const seconds = Math.round(Math.abs(value) * 3600);
    const padded = (part) => String(Math.floor(part) % 60).padStart(2, '0');

    return `${Math.floor(seconds / 3600)}°${padded(seconds / 60)}'${padded(seconds)}" ${value < 0 ? negative : positive}`;
  }

  return {
    number,
    plain,
    distance,
    coordinates: ({ lat, lon }) => `${degrees(lat, 'N', 'S')}, ${degrees(lon, 'E', west)}`,
    /** Degrees, minutes and seconds, which mountain rescue asks for. */
    sexagesimal: ({ lat, lon }) => `${minutesAndSeconds(lat, 'N', 'S')}, ${minutesAndSeconds(lon, 'E', west)}`,
  };
}

/** An instant is ISO text, a Date or milliseconds. It shows in the device's zone unless `timeZone` names one. */
export const createFormat = (locale, { timeZone } = {}) => ({
  locale,
  ...dateFormats(locale, timeZone),
  ...spanFormats(CONVENTIONS[locale]),
  ...numberFormats(CONVENTIONS[locale]),
});
