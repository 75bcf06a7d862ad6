export const optionsOf = (t, vocabulary, keys) =>
  keys.map((value) => ({ label: t(`vocabulary.${vocabulary}.${value}`), value }));
