import { inTimeOrder } from './timeline.js';

/** A drug whose code was unknown is recorded as a treatment, with its name, dose and route in the description. */
export const isUncodedDrug = ({ kind }) => kind === 'drug';

/** A record's medications and its uncoded drugs, oldest first. */
export const drugsGiven = ({ medications = [], treatments = [] }) =>
  inTimeOrder([...medications, ...treatments.filter(isUncodedDrug)]);
