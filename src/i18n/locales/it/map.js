export const map = {
  compass: {
    n: 'nord',
    ne: 'nord-est',
    e: 'est',
    se: 'sud-est',
    s: 'sud',
    sw: 'sud-ovest',
    w: 'ovest',
    nw: 'nord-ovest',
  },
};
