import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import type { RootRoutes } from './routes';

/** Keeps Upgrade open for as long as something waits for a better plan. */
export function useUpgradeOnDemand(
  navigation: NavigationContainerRef<RootRoutes>,
  ready: boolean,
): void {
  const { state } = useServices().plans;

  useEffect(() => {
    if (!ready) {
      return;
    }

    let wasBlocked = false;

    // Not an effect of rendering: Upgrade must close before the waiting work
    // carries on, since that work may open a screen.
    function follow() {
      const isBlocked = state.get().blocked !== null;
      if (isBlocked === wasBlocked) {
        return;
      }

      wasBlocked = isBlocked;
      if (isBlocked) {
        navigation.navigate('Upgrade');
      } else if (navigation.getCurrentRoute()?.name === 'Upgrade') {
        navigation.goBack();
      }
    }

    follow();
    return state.subscribe(follow);
  }, [navigation, ready, state]);
}
