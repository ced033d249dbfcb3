import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { Services } from '@/services/open-services';

export interface Query<Data> {
  /** `undefined` until the first load ends. Kept while a reload runs. */
  data: Data | undefined;
  hasError: boolean;
  retry: () => void;
}

type QueryLoader<Data> = (services: Services) => Promise<Data>;
type QueryKey = string | boolean | undefined;

/**
 * Runs `load` on mount, when `key` changes and after each data change. A
 * screen in the background waits until it has focus again. `key` must cover
 * every value that `load` closes over.
 */
export function useQuery<Data>(
  load: QueryLoader<Data>,
  key?: QueryKey
): Query<Data> {
  return useLoader(load, key, true);
}

/** Runs `load` on mount only. For an editor, whose form a reload must never unmount. */
export function useInitialQuery<Data>(load: QueryLoader<Data>): Query<Data> {
  return useLoader(load, undefined, false);
}

function useLoader<Data>(
  load: QueryLoader<Data>,
  key: QueryKey,
  isLive: boolean
): Query<Data> {
  const services = useServices();
  const navigation = useContext(NavigationContext);
  const [state, setState] = useState<Omit<Query<Data>, 'retry'>>({
    data: undefined,
    hasError: false,
  });
  const [retryCount, setRetryCount] = useState(0);
  const latestLoad = useRef(load);
  useEffect(() => {
    latestLoad.current = load;
  });

  useEffect(() => {
    let latestRequestId = 0;
    let isStale = false;

    async function reloadData(): Promise<void> {
      isStale = false;
      const requestId = ++latestRequestId;
      const nextState = await latestLoad.current(services).then(
        data => ({ data, hasError: false }),
        () => ({ data: undefined, hasError: true })
      );
      if (requestId !== latestRequestId) return;
      // An unchanged primitive, such as a setting, causes no render.
      setState(current =>
        current.data === nextState.data &&
        current.hasError === nextState.hasError
          ? current
          : nextState
      );
    }

    const unsubscribeFromChanges = services.context.subscribeToChanges(() => {
      if (!isLive) return;
      if (navigation?.isFocused() === false) isStale = true;
      else void reloadData();
    });
    const unsubscribeFromFocus = navigation?.addListener('focus', () => {
      if (isStale) void reloadData();
    });
    void reloadData();

    return () => {
      latestRequestId += 1;
      unsubscribeFromChanges();
      unsubscribeFromFocus?.();
    };
  }, [services, navigation, key, isLive, retryCount]);

  return { ...state, retry: () => setRetryCount(count => count + 1) };
}
