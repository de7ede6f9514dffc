import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type PropsWithChildren } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { ScreenFailure } from '../components/Failures';
import { OverlayHost } from '../components/overlay/OverlayHost';
import { ConfirmProvider } from '../context/ConfirmContext';
import { NamePromptProvider } from '../context/NamePromptContext';
import { PeerApproval } from '../screens/sharing/PeerApproval';
import { UpgradeScreen } from '../screens/upgrade/UpgradeScreen';
import { useTheme } from '../theme';
import type { RootRoutes } from './routes';
import { SCREENS } from './screens';
import { TabBar } from './TabBar';
import { isTabRoot, TABS } from './tabs';
import { useUpgradeOnDemand } from './useUpgradeOnDemand';

const Root = createNativeStackNavigator<RootRoutes>();
const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

const NO_HEADER = { headerShown: false };

// A swipe back from anywhere would fight the grid's own sideways scrolling.
const STACK_OPTIONS = { ...NO_HEADER, fullScreenGestureEnabled: false };

const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

const guarded = ({ children }: PropsWithChildren) => (
  <ErrorBoundary Fallback={ScreenFailure}>{children}</ErrorBoundary>
);

export function AppNavigator() {
  const container = useNavigationContainerRef<RootRoutes>();
  const [ready, setReady] = useState(false);

  useUpgradeOnDemand(container, ready);

  return (
    <NavigationContainer
      ref={container}
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <ConfirmProvider>
        <NamePromptProvider>
          <OverlayHost>
            <Root.Navigator screenOptions={NO_HEADER}>
              <Root.Screen name="Tabs" component={Tabs} />
              <Root.Screen
                name="Upgrade"
                component={UpgradeScreen}
                layout={guarded}
                options={{ animation: 'slide_from_bottom' }}
              />
            </Root.Navigator>
            <PeerApproval />
          </OverlayHost>
        </NamePromptProvider>
      </ConfirmProvider>
    </NavigationContainer>
  );
}

function Tabs() {
  return (
    <Tab.Navigator screenOptions={NO_HEADER} tabBar={tabBar}>
      {TABS.map(({ name, root }) => (
        <Tab.Screen key={name} name={name}>
          {() => <TabStack root={root} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

function TabStack({ root }: { root: string }) {
  const screens = Object.entries(SCREENS).filter(
    ([name]) => name === root || !isTabRoot(name),
  );

  return (
    <Stack.Navigator
      initialRouteName={root}
      screenOptions={STACK_OPTIONS}
      screenLayout={guarded}
    >
      {screens.map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}

function useNavigationTheme() {
  const { dark, colors } = useTheme();

  return useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return {
      ...base,
      colors: { ...base.colors, background: colors.background },
    };
  }, [colors, dark]);
}
