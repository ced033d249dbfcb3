import {
  createContext,
  Fragment,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { useRequiredContext } from '@/hooks/useRequiredContext';

import { useToast } from './ToastContext';

/** Resolves with the value passed to `close`, or `null` when dismissed or replaced. */
type ShowOverlay = <Result>(
  renderOverlay: (close: (result: Result | null) => void) => ReactElement
) => Promise<Result | null>;

interface Overlay {
  key: number;
  element: ReactElement;
  dismiss: () => void;
}

const OverlayContext = createContext<ShowOverlay | null>(null);

/**
 * Shows one dialog or sheet at a time, above the screens. It is a view rather
 * than a native modal, because iOS drops a modal, picker or share sheet that
 * is presented while another modal is closing.
 */
export function OverlayProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const { dismissToast } = useToast();
  const lastOverlay = useRef<Overlay | null>(null);

  const showOverlay = useCallback<ShowOverlay>(
    renderOverlay =>
      new Promise(resolve => {
        Keyboard.dismiss();
        dismissToast();
        lastOverlay.current?.dismiss();
        const key = (lastOverlay.current?.key ?? 0) + 1;
        const close: Parameters<typeof renderOverlay>[0] = result => {
          setOverlay(current => (current?.key === key ? null : current));
          resolve(result);
        };
        lastOverlay.current = {
          key,
          element: renderOverlay(close),
          dismiss: () => close(null),
        };
        setOverlay(lastOverlay.current);
      }),
    [dismissToast]
  );

  useEffect(() => {
    if (!overlay) return undefined;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        overlay.dismiss();
        return true;
      }
    );
    return () => subscription.remove();
  }, [overlay]);

  return (
    <OverlayContext value={showOverlay}>
      <View
        style={styles.content}
        aria-hidden={overlay !== null}
        collapsable={false}
      >
        {children}
      </View>
      {overlay && <Fragment key={overlay.key}>{overlay.element}</Fragment>}
    </OverlayContext>
  );
}

export function useOverlay(): ShowOverlay {
  return useRequiredContext(OverlayContext, 'OverlayContext');
}

const styles = StyleSheet.create({ content: { flex: 1 } });
