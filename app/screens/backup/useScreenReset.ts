import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useViewStore } from '@/hooks/useViewStore';

/**
 * Returns a function to call after all records are replaced, when other screens
 * still hold the old ones. It mounts the tabs again and closes every other
 * screen, except the Restore route whose key is `restoreRouteKey`.
 */
export function useScreenReset(): (restoreRouteKey?: string) => void {
  const navigation = useNavigation();
  return useCallback(
    restoreRouteKey => {
      useViewStore.setState(useViewStore.getInitialState());
      // A route without a key gets a new one, which remounts its screen.
      navigation.reset({
        routes: restoreRouteKey
          ? [{ name: 'Tabs' }, { name: 'Restore', key: restoreRouteKey }]
          : [{ name: 'Tabs' }],
      });
    },
    [navigation]
  );
}
