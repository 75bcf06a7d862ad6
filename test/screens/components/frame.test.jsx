import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { Button } from '#src/components/button.jsx';
import { Screen } from '#src/components/screen.jsx';
import { Text } from '#src/components/text.jsx';
import { useBottomInset } from '#src/hooks/use-bottom-inset.js';

import { press, renderPart } from './render-part.jsx';

const Stack = createStackNavigator();
const First = ({ navigation }) => (
  <Screen footer={<Button title="Open" onPress={() => navigation.navigate('Second')} />} title="First" />
);
const Second = () => <Screen title="Second" />;

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('only a pushed screen has a back arrow, which returns to the one before', () => {
  renderPart(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ animation: 'none', headerShown: false }}>
        <Stack.Screen component={First} name="First" />
        <Stack.Screen component={Second} name="Second" />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  press('Open');
  press('Back');
  expect(screen.getByRole('heading')).toHaveTextContent('First');
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

test.each([
  ['ios', '300'],
  ['android', '334'],
])('on %s a keyboard reported as 300 high covers %s of the window', (system, covered) => {
  const Covered = () => <Text>{useBottomInset().keyboard}</Text>;

  renderPart(<Covered />);
  jest.replaceProperty(Platform, 'OS', system);
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));
  expect(screen.getByText(covered)).toBeVisible();
  act(() => DeviceEventEmitter.emit('keyboardDidHide'));
  expect(screen.getByText('0')).toBeVisible();
});
