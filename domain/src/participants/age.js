/** A start list has only the year of birth, so this is the age reached in the year of `at`. Null when unknown. */
export const ageAt = ({ birthYear }, at) => (birthYear ? new Date(at).getFullYear() - birthYear : null);
