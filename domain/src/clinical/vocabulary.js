// The keys of each clinical list, in the order that screens show them. Their words are in words/.
const keys = (list) => list.trim().split(/\s+/);

export const QUICK_COMPLAINTS = keys('blisters cramps nausea_vomiting sprain wound collapse heat cold');

export const COMPLAINTS = [
  ...QUICK_COMPLAINTS,
  ...keys(`exhaustion altitude muscle_joint_pain fall chafing abdominal dizziness breathing headache sting_bite eye
    head_injury chest confusion allergy seizure cardiac_arrest other`),
];

export const INJURY_KINDS = keys(`blister abrasion laceration contusion sprain strain tendon nail fracture dislocation
  concussion sting_bite burn frostbite other`);

export const BODY_REGIONS = keys(`head face eye neck chest abdomen back pelvis shoulder arm elbow_forearm wrist_hand hip
  thigh knee lower_leg ankle foot`);

/** The regions for which the editor asks the side. */
export const PAIRED_REGIONS = keys('eye shoulder arm elbow_forearm wrist_hand hip thigh knee lower_leg ankle foot');

export const SIDES = keys('left right both');

export const PATHOLOGIES = keys(`eac eamc dehydration gi_distress heat_exhaustion ehs hypothermia eah hypoglycaemia
  rhabdomyolysis aki bronchospasm anaphylaxis syncope arrhythmia acs cardiac_arrest seizure stroke ams hape hace
  sleep_deprivation other`);

export const TREATMENTS = keys(`rest blister_care dressing oral_fluids legs_raised ice taping stretching rewarming
  cooling immersion closure pressure tourniquet splint spinal iv_access oxygen ecg recovery_position airway cpr
  defibrillation drug other`);

export const ROUTES = keys(
  'oral iv im sc io intranasal sublingual buccal rectal inhaled nebulised topical infiltration',
);

export const UNITS = keys('mg g mcg ml l_min meq puff sachet application');
export const SEVERITY_CLASSES = keys('I II III IV');
export const OUTCOMES = keys('returned_to_race withdrawn transferred_hospital deceased');
export const PATIENT_KINDS = keys('runner spectator crew');
export const SEXES = keys('M F X');
export const STATION_TYPES = keys('medical_point base backpack aed ambulance');
export const ACCESS_REASONS = keys('unconscious allergy_check ongoing_treatment other');
