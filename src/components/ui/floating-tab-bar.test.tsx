import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { render, screen, userEvent } from '@testing-library/react-native';

import { FloatingTabBar } from './floating-tab-bar';
import { Text } from './text';

const Tabs = createBottomTabNavigator();

function TabScreen({ route }) {
  return <Text>{`${route.name} screen`}</Text>;
}

it('opens and selects the pressed tab', async () => {
  render(
    <NavigationContainer>
      <Tabs.Navigator
        screenOptions={({ route }) => ({ title: route.name, headerShown: false })}
        tabBar={(props) => (
          <FloatingTabBar {...props} icons={{ Zones: 'view-grid', Settings: 'cog' }} />
        )}
      >
        <Tabs.Screen name="Zones" component={TabScreen} />
        <Tabs.Screen name="Settings" component={TabScreen} />
      </Tabs.Navigator>
    </NavigationContainer>,
  );

  await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));

  expect(screen.getByText('Settings screen')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
});
