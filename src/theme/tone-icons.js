/** Colour never speaks alone: each tone has an icon to fall back on. */
export const toneIcons = {
  primary: 'information-outline',
  neutral: 'information-outline',
  success: 'check-circle',
  warning: 'alert-outline',
  danger: 'alert-circle',
};
