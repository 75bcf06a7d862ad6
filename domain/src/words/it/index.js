export * from './handover.js';
export * from './record.js';
export * from './report.js';
export * from './vocabulary.js';
