import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { Covered } from '../components/Covered';
import { useSetupStatus } from '../contexts/SetupContext';
import { useTheme } from '../contexts/ThemeContext';
import { DrawerMenu } from './DrawerMenu';
import { Header } from './Header';
import { LINKING, ROUTES } from './routes';
import { Scene } from './Scene';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

function useNavigationTheme() {
  const { dark, colors } = useTheme();
  return useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.background } };
  }, [dark, colors]);
}

export function Navigation() {
  const navigation = useNavigationContainerRef();
  const theme = useNavigationTheme();
  const { done } = useSetupStatus();
  const [current, setCurrent] = useState(null);
  const [menuOpen, setMenuOpen] = useState(false);
  const ready = current !== null;

  useEffect(() => {
    if (ready && !done) navigation.navigate('Setup');
  }, [navigation, ready, done]);

  const followRoute = () => setCurrent(navigation.getCurrentRoute().name);

  function openMenu() {
    Keyboard.dismiss();
    setMenuOpen(true);
  }

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={LINKING}
      documentTitle={{ enabled: false }}
      onReady={followRoute}
      onStateChange={followRoute}
    >
      <StatusBar style={theme.dark || ROUTES[current]?.gradient ? 'light' : 'dark'} />
      <Covered covered={menuOpen}>
        <Tabs.Navigator
          initialRouteName={done ? 'Gallery' : 'Setup'}
          backBehavior="history"
          tabBar={(props) => <TabBar {...props} />}
          screenLayout={({ route, children }) => <Scene name={route.name}>{children}</Scene>}
          screenOptions={{ header: (props) => <Header {...props} onMenu={openMenu} /> }}
        >
          {Object.entries(ROUTES).map(([name, { title, gradient, load }]) => (
            <Tabs.Screen
              key={name}
              name={name}
              getComponent={() => load().default}
              options={{ title, headerTransparent: gradient }}
            />
          ))}
        </Tabs.Navigator>
      </Covered>
      {menuOpen && (
        <DrawerMenu
          current={current}
          onPick={(name) => navigation.navigate(name)}
          onClosed={() => setMenuOpen(false)}
        />
      )}
    </NavigationContainer>
  );
}
