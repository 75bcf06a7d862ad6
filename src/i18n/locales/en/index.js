export * from './common.js';
export * from './interventions.js';
