import {
  CommonActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useCallback } from 'react';

import { useViewStore } from '@/hooks/useViewStore';

/**
 * Returns a function to call after all records are replaced, when other screens
 * still hold the old ones. It closes those screens and mounts the tabs again.
 */
export function useScreenReset(): (options: {
  keepCurrentScreen: boolean;
}) => void {
  const navigation = useNavigation();
  const { key, name } = useRoute();
  return useCallback(
    ({ keepCurrentScreen }) => {
      useViewStore.setState(useViewStore.getInitialState());
      // A route without a key gets a new one, which remounts its screen.
      const routes = [
        { name: 'Tabs' },
        ...(keepCurrentScreen ? [{ name, key }] : []),
      ];
      navigation.dispatch(
        CommonActions.reset({ index: routes.length - 1, routes })
      );
    },
    [navigation, key, name]
  );
}
