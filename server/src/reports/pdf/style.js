import { fileURLToPath } from 'node:url';

const font = (name) => fileURLToPath(new URL(`../../../fonts/NotoSans-${name}.ttf`, import.meta.url));

// The app's own typeface lacks many Latin letters, the Vietnamese ones among them.
export const FONTS = { regular: font('Regular'), bold: font('Bold') };

/** The app's light theme. */
export const INK = {
  header: '#0A4F5E',
  onFill: '#FFFFFF',
  accent: '#FFC24B',
  page: '#F3F6F7',
  hairline: '#DAE2E5',
  text: '#14242A',
  secondary: '#4E6068',
  primary: '#0A6273',
  primaryTint: '#E1F0F2',
  warning: '#8A4B00',
  warningTint: '#FFF0D6',
};

export const SEVERITY_INK = {
  I: { fill: '#14703A', text: INK.onFill },
  II: { fill: '#FFC24B', text: INK.text },
  III: { fill: '#BE1E24', text: INK.onFill },
  IV: { fill: '#6A32A0', text: INK.onFill },
};

export const TYPE = {
  figure: { font: 'bold', size: 22, color: INK.primary },
  title: { font: 'bold', size: 17, color: INK.text },
  heading: { font: 'bold', size: 11.5, color: INK.primary },
  strong: { font: 'bold', size: 9.5, color: INK.text },
  body: { font: 'regular', size: 9.5, color: INK.text },
  label: { font: 'regular', size: 9.5, color: INK.secondary },
  small: { font: 'regular', size: 8, color: INK.secondary },
};

// In points, on A4.
export const MARGINS = { top: 58, bottom: 60, left: 48, right: 48 };
export const LEFT = MARGINS.left;
export const WIDTH = 595.28 - MARGINS.left - MARGINS.right;
