import { createTheme, ThemeProvider as ElementsProvider } from '@rneui/themed';
import { useColorScheme } from 'react-native';

import { darkColors, lightColors } from './colors.js';

// Built once: the provider redraws without end when its theme is a new object each time.
const light = createTheme({ darkColors, lightColors, mode: 'light' });
const dark = createTheme({ darkColors, lightColors, mode: 'dark' });

export function ThemeProvider({ children }) {
  const scheme = useColorScheme();

  return <ElementsProvider theme={scheme === 'dark' ? dark : light}>{children}</ElementsProvider>;
}
