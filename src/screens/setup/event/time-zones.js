import { rawTimeZones } from '@vvo/tzdb';

export const phoneTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;

function optionOf(value, zone, t) {
  const city = value.split('/').at(-1);

  return {
    value,
    label: t(`setup.event.city.${city}`, { defaultValue: city.replaceAll('_', ' ') }),
    subtitle: zone && `UTC${zone.rawFormat.split(' ')[0]}`,
    keywords: zone && [zone.countryName, ...zone.mainCities, ...zone.group].join(' '),
  };
}

/** Every zone, after `first`, which may go by an older name or by none that is listed. */
export function timeZoneOptions(first, t) {
  const own = rawTimeZones.find(({ group }) => group.includes(first));
  const others = rawTimeZones.filter(({ name }) => name !== first).map((zone) => optionOf(zone.name, zone, t));

  return [optionOf(first, own, t), ...others.sort((a, b) => (a.label < b.label ? -1 : 1))];
}
