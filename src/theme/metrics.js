export const space = (steps) => steps * 4;

export const radius = { badge: 8, control: 10, card: 12, sheet: 20 };

export const size = { target: 48, control: 52, hero: 72, disc: 42, column: 640 };
