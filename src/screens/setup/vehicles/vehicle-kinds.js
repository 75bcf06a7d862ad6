import { fold } from '@staffetta/domain/search-text';
import { LOCALES } from '@staffetta/domain/words/locales';

/** Shortcuts only: a vehicle's type is whatever its coordinator writes. */
export const VEHICLE_KINDS = ['ambulance', 'car', 'offRoad', 'quad', 'motorbike', 'helicopter'];

const kindOf = (type, t) =>
  VEHICLE_KINDS.find((kind) => LOCALES.some((lng) => fold(t(`setup.vehicles.kind.${kind}`, { lng })) === fold(type)));

/** A usual type reads in the reader's language, whichever it was chosen in. */
export function describeVehicleType(type, t) {
  const kind = type && kindOf(type, t);

  return kind ? t(`setup.vehicles.kind.${kind}`) : type;
}

/** "3 ambulances, 1 quad, Snowcat × 2" */
export function describeFleet(types, t) {
  const kinds = types.map((type) => kindOf(type, t) ?? type);

  return [...new Set(kinds)]
    .map((kind) => {
      const count = kinds.filter((other) => other === kind).length;

      return VEHICLE_KINDS.includes(kind) ? t(`setup.vehicles.counted.${kind}`, { count }) : `${kind} × ${count}`;
    })
    .join(', ');
}
