export * from './record.js';
export * from './vocabulary.js';
