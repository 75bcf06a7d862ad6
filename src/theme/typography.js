/** Each weight is its own family: with `fontWeight`, Android falls back to the system font. */
export const fonts = {
  regular: 'AtkinsonHyperlegibleNext-Regular',
  semibold: 'AtkinsonHyperlegibleNext-SemiBold',
  bold: 'AtkinsonHyperlegibleNext-Bold',
};

const face = (weight, fontSize, lineHeight) => ({ fontFamily: fonts[weight], fontSize, lineHeight });

export const typography = {
  display: face('bold', 38, 46),
  headline: face('bold', 24, 30),
  readout: face('bold', 22, 28),
  title: face('bold', 19, 24),
  button: face('bold', 17, 22),
  input: face('semibold', 17, 22),
  heading: face('bold', 16, 21),
  body: face('regular', 16, 22),
  label: face('bold', 15, 19),
  caption: face('regular', 14, 18),
  small: face('bold', 13, 16),
};

/**
 * How far the system's text size may grow our text. `compact` is for banners and plates, which cannot scroll. The
 * header barely grows, like the system's own: its one line ends in a bib, and a cut bib is another runner's.
 * `display` is for words that are huge already, and would only push what follows them off the screen.
 */
export const maxFontScale = { content: 2, compact: 1.4, banner: 1.2, segment: 1.2, display: 1.1, header: 1.1 };
