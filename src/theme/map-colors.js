import { useTheme } from '@rneui/themed';

const light = {
  land: '#E4EBDD',
  shade: '#B9C9AC',
  contour: '#C3D0B6',
  road: '#FFFFFF',
  water: '#B9DCE6',
  course: '#0A6273',
  casing: '#FFFFFF',
  zone: 'rgba(10, 98, 115, 0.14)',
};

const dark = {
  land: '#18272A',
  shade: '#091214',
  contour: '#2A3F40',
  road: '#354A52',
  water: '#0B1A26',
  course: '#6CCBDC',
  casing: '#0B1519',
  zone: 'rgba(108, 203, 220, 0.16)',
};

/** The same by day and by night, inside a white ring. */
export const markerColors = { post: '#0A3A46', team: '#0B7A8F', stale: '#6F8087', alert: '#BE1E24' };

export const markerEdge = 'rgba(11, 21, 25, 0.22)';

export const useMapColors = () => (useTheme().theme.mode === 'dark' ? dark : light);
