const fixed = {
  onFill: '#FFFFFF',
  onFillMuted: '#D5E6EA',
  dangerFill: '#BE1E24',
  successFill: '#14703A',
  accent: '#FFC24B',
};

/** A tone is a colour with a tint beside it: primary, danger, warning, success and neutral. */
export const lightColors = {
  ...fixed,
  header: '#0A4F5E',
  ridge: '#0A6273',
  page: '#F3F6F7',
  card: '#FFFFFF',
  hairline: '#DAE2E5',
  border: '#76878E',
  track: '#DAE2E5',
  thumb: '#FFFFFF',
  scrim: 'rgba(11, 21, 25, 0.56)',
  text: '#14242A',
  secondary: '#4E6068',
  onPrimary: '#FFFFFF',
  primary: '#0A6273',
  primaryTint: '#E1F0F2',
  danger: '#BE1E24',
  dangerTint: '#FCE7E7',
  warning: '#8A4B00',
  warningTint: '#FFF0D6',
  success: '#14703A',
  successTint: '#E2F3E8',
  neutral: '#4E6068',
  neutralTint: '#E7EDEF',
};

export const darkColors = {
  ...fixed,
  header: '#0D2A32',
  ridge: '#15363F',
  page: '#0B1519',
  card: '#142329',
  hairline: '#263A42',
  border: '#6F858E',
  track: '#1A2C33',
  thumb: '#2B4E59',
  scrim: 'rgba(0, 0, 0, 0.72)',
  text: '#EAF2F4',
  secondary: '#A3B6BD',
  onPrimary: '#06222A',
  primary: '#6CCBDC',
  primaryTint: '#15363F',
  danger: '#FF9A9D',
  dangerTint: '#3A1517',
  warning: '#FFC24B',
  warningTint: '#382A0E',
  success: '#7AD69C',
  successTint: '#12301E',
  neutral: '#A3B6BD',
  neutralTint: '#1E3139',
};

/** Class IV is purple because black means dead in triage. */
export const severityColors = {
  I: { fill: '#14703A', text: '#FFFFFF' },
  II: { fill: '#FFC24B', text: '#14242A' },
  III: { fill: '#BE1E24', text: '#FFFFFF' },
  IV: { fill: '#6A32A0', text: '#FFFFFF' },
};
