import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';

import { useColors } from '#src/theme/use-colors.js';

const Stack = createStackNavigator();

// Without the card's flex, a browser grows it to its content and scrolls the header away.
const OPTIONS = { cardStyle: { flex: 1 }, headerShown: false };

/** `screens` maps route names to components. `openingRoutes` is the stack at mount, bottom first. */
export function ScreenStack({ children, layout, openingRoutes, screens }) {
  const { page } = useColors();
  const theme = useMemo(() => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }), [page]);

  return (
    <NavigationContainer
      documentTitle={{ enabled: false }}
      initialState={{ routes: openingRoutes.map((name) => ({ name })) }}
      theme={theme}
    >
      <Stack.Navigator initialRouteName={openingRoutes[0]} screenLayout={layout} screenOptions={OPTIONS}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} component={component} name={name} />
        ))}
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
}
