import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';

import { stop } from '../../dev/stop.js';
import { simulate } from './simulate.js';

const { values } = parseArgs({ options: { seed: { type: 'string' }, steps: { type: 'string', default: '10000' } } });
const seed = Number(values.seed ?? randomInt(2 ** 31));
const steps = Number(values.steps);

if (![seed, steps].every(Number.isInteger) || steps < 1) {
  stop('Give whole numbers, as in: npm run simulate -- --seed 7 --steps 10000');
}

console.log(`Seed ${seed}`);
console.table(await simulate({ seed, steps, onRace: (tally) => console.log(`${tally.steps} steps`) }));
console.log('Nothing was lost or duplicated.');
