import {
  NavigationContainerRefContext,
  useIsFocused,
} from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../controls/text';
import { createStylesHook, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme';
import { GuardedPressable, Touchable } from '../controls/touchable';
import { useAccessibilityPreferences } from '../use-accessibility-preferences';
import { useAnnouncement } from '../use-announcement';
import { useRequiredContext } from '../use-required-context';

const MESSAGE_DURATION_MS = 3500;
const ACTION_DURATION_MS = 9000;
const SCREEN_READER_DURATION_FACTOR = 3;
/** Clears the header, whose buttons must stay reachable. */
const TOP_OFFSET = 58;
const MAX_TOAST_COUNT = 3;

interface Toast {
  message: string;
  /** A toast replaces only the one with the same key. An Undo uses its subject's id. */
  key?: string;
  action?: { label: string; onPress: () => void };
  /** By default, a toast closes when the member leaves the screen. */
  shouldSurviveNavigation?: boolean;
}

interface OutletState {
  toastBars: ReactNode;
  setOutletCount: Dispatch<SetStateAction<number>>;
}

const OutletContext = createContext<OutletState | null>(null);
const ShowToastContext = createContext<((toast: Toast) => void) | null>(null);
const HideToastContext = createContext<((key: string) => void) | null>(null);

const useStyles = createStylesHook((colors) => ({
  frame: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    gap: SPACING.xs,
  },
  outlet: { bottom: SPACING.xs },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.field,
    backgroundColor: colors.text,
  },
  message: {
    flex: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
  actionLabel: { textDecorationLine: 'underline' },
}));

interface ToastBarProps {
  toast: Toast;
  onClose: () => void;
}

function ToastBar({ toast, onClose }: ToastBarProps): ReactNode {
  const styles = useStyles();

  function runAction(): void {
    onClose();
    toast.action?.onPress();
  }

  return (
    <View role="status" style={styles.toast}>
      <GuardedPressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={styles.message}
      >
        <Text color="background" numberOfLines={3}>
          {toast.message}
        </Text>
      </GuardedPressable>
      {toast.action && (
        <Touchable onPress={runAction} style={styles.action}>
          <Text variant="label" color="background" style={styles.actionLabel}>
            {toast.action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

interface ToastLifetimeProps {
  toast: Toast;
  onExpire: (toast: Toast) => void;
}

/** Separate from `ToastBar`, which remounts when the outlet changes. */
function ToastLifetime({ toast, onExpire }: ToastLifetimeProps): null {
  const { isScreenReaderEnabled } = useAccessibilityPreferences();
  const container = useContext(NavigationContainerRefContext);
  useAnnouncement(toast.message);

  useEffect(() => {
    const durationMs = toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    const factor = isScreenReaderEnabled ? SCREEN_READER_DURATION_FACTOR : 1;
    const timer = setTimeout(() => onExpire(toast), durationMs * factor);
    return () => clearTimeout(timer);
  }, [toast, isScreenReaderEnabled, onExpire]);

  useEffect(() => {
    if (!container || toast.shouldSurviveNavigation) {
      return;
    }
    const routeKey = container.getCurrentRoute()?.key;
    return container.addListener('state', () => {
      if (container.getCurrentRoute()?.key !== routeKey) {
        onExpire(toast);
      }
    });
  }, [toast, container, onExpire]);

  return null;
}

export function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toasts, setToasts] = useState<Toast[]>([]);
  const [outletCount, setOutletCount] = useState(0);

  const showToast = useCallback((toast: Toast) => {
    setToasts((shownToasts) =>
      [...shownToasts.filter(({ key }) => key !== toast.key), toast].slice(
        -MAX_TOAST_COUNT,
      ),
    );
  }, []);
  const closeToast = useCallback((toast: Toast) => {
    setToasts((shownToasts) => shownToasts.filter((other) => other !== toast));
  }, []);
  const hideToast = useCallback((key: string) => {
    setToasts((shownToasts) =>
      shownToasts.filter((toast) => toast.key !== key),
    );
  }, []);

  const toastBars = toasts.map((toast) => (
    <ToastBar
      key={toast.key ?? ''}
      toast={toast}
      onClose={() => closeToast(toast)}
    />
  ));
  return (
    <ShowToastContext value={showToast}>
      <OutletContext value={{ toastBars, setOutletCount }}>
        <HideToastContext value={hideToast}>{children}</HideToastContext>
      </OutletContext>
      {toasts.map((toast) => (
        <ToastLifetime
          key={toast.key ?? ''}
          toast={toast}
          onExpire={closeToast}
        />
      ))}
      {outletCount === 0 && (
        <View style={[styles.frame, { top: insets.top + TOP_OFFSET }]}>
          {toastBars}
        </View>
      )}
    </ShowToastContext>
  );
}

/** While its screen is focused, toasts appear at the bottom of its parent view. */
export function ToastOutlet(): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const { toastBars, setOutletCount } = useRequiredContext(OutletContext);

  useLayoutEffect(() => {
    if (!isFocused) {
      return;
    }
    setOutletCount((count) => count + 1);
    return () => setOutletCount((count) => count - 1);
  }, [isFocused, setOutletCount]);

  return (
    isFocused && <View style={[styles.frame, styles.outlet]}>{toastBars}</View>
  );
}

/** An open sheet covers a toast, so use a `Notice` there. */
export function useShowToast(): (toast: Toast) => void {
  return useRequiredContext(ShowToastContext);
}

export function useHideToast(): (key: string) => void {
  return useRequiredContext(HideToastContext);
}
