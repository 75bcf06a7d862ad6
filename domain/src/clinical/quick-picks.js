// What the editor offers in one tap. The order is a judgement of what a race sees most, not a protocol.
export const QUICK_INJURIES = ['blister', 'abrasion', 'laceration', 'contusion', 'sprain'];
export const QUICK_REGIONS = ['foot', 'ankle', 'lower_leg', 'knee', 'thigh', 'wrist_hand', 'shoulder', 'head'];
export const QUICK_PATHOLOGIES = ['eac', 'eamc', 'dehydration', 'gi_distress', 'heat_exhaustion', 'ehs', 'hypothermia'];
export const QUICK_ROUTES = ['oral', 'iv', 'im', 'sc', 'inhaled'];

export const EVERYDAY_TREATMENTS = ['rest', 'oral_fluids', 'blister_care', 'dressing', 'legs_raised', 'ice'];
export const URGENT_TREATMENTS = ['iv_access', 'oxygen', 'cooling', 'rewarming', 'splint', 'cpr', 'defibrillation'];

// As many for each class, so that choosing one moves nothing on the page.
const TREATMENTS_BY_CLASS = {
  III: ['oxygen', 'iv_access', 'cooling', 'rewarming', 'ecg', 'splint'],
  IV: ['cpr', 'defibrillation', 'airway', 'oxygen', 'iv_access', 'ecg'],
};

export const quickTreatmentsFor = (schwellnus) => TREATMENTS_BY_CLASS[schwellnus] ?? EVERYDAY_TREATMENTS;
