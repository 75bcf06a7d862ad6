export * from './common.js';
export * from './interventions.js';
export * from './auth.js';
export * from './errors.js';
export * from './events.js';
export * from './settings.js';
export * from './sync.js';
