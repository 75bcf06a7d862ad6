import { useTheme } from '@rneui/themed';

export const useColors = () => useTheme().theme.colors;
