const NOBODY = { bib: null, participantId: null, patientKind: null };

// A description outlives each of these: it is how the person was known until they were identified.
export const listedPatient = ({ bib, id }) => ({ ...NOBODY, bib, participantId: id });
export const unlistedPatient = (bib) => ({ ...NOBODY, bib });
export const patientWithoutBib = (patientKind = null) => ({ ...NOBODY, patientKind });
