import {
  NavigationContainerRefContext,
  useIsFocused,
} from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../controls/text';
import { createStylesHook, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme';
import { Touchable } from '../controls/touchable';
import { useAccessibilityPreferences } from '../use-accessibility-preferences';
import { useAnnouncement } from '../use-announcement';
import { useRequiredContext } from '../use-required-context';

const MESSAGE_DURATION_MS = 3500;
const ACTION_DURATION_MS = 9000;
const SCREEN_READER_DURATION_FACTOR = 3;
/** Clears the header, whose buttons must stay reachable. */
const TOP_OFFSET = 58;

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
  /** By default, a toast closes when the member leaves the screen. */
  shouldSurviveNavigation?: boolean;
}

interface OutletState {
  toastBar: ReactNode;
  setOutletCount: Dispatch<SetStateAction<number>>;
}

const OutletContext = createContext<OutletState | null>(null);
const ShowToastContext = createContext<((toast: Toast) => void) | null>(null);

const useStyles = createStylesHook((colors) => ({
  frame: { position: 'absolute', left: SPACING.md, right: SPACING.md },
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
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={styles.message}
      >
        <Text color="background" numberOfLines={3}>
          {toast.message}
        </Text>
      </Pressable>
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

export function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isScreenReaderEnabled } = useAccessibilityPreferences();
  const container = useContext(NavigationContainerRefContext);
  const [toast, setToast] = useState<Toast | null>(null);
  const [outletCount, setOutletCount] = useState(0);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const durationMs = toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    const factor = isScreenReaderEnabled ? SCREEN_READER_DURATION_FACTOR : 1;
    const timer = setTimeout(() => setToast(null), durationMs * factor);
    return () => clearTimeout(timer);
  }, [toast, isScreenReaderEnabled]);

  useEffect(() => {
    if (!container || !toast || toast.shouldSurviveNavigation) {
      return;
    }
    const routeKey = container.getCurrentRoute()?.key;
    return container.addListener('state', () => {
      if (container.getCurrentRoute()?.key !== routeKey) {
        setToast(null);
      }
    });
  }, [toast, container]);

  const toastBar = toast && (
    <ToastBar toast={toast} onClose={() => setToast(null)} />
  );
  return (
    <ShowToastContext value={setToast}>
      <OutletContext value={{ toastBar, setOutletCount }}>
        {children}
      </OutletContext>
      {toastBar && outletCount === 0 && (
        <View style={[styles.frame, { top: insets.top + TOP_OFFSET }]}>
          {toastBar}
        </View>
      )}
    </ShowToastContext>
  );
}

/** While its screen is focused, toasts appear at the bottom of its parent view. */
export function ToastOutlet(): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const { toastBar, setOutletCount } = useRequiredContext(OutletContext);

  useLayoutEffect(() => {
    if (!isFocused) {
      return;
    }
    setOutletCount((count) => count + 1);
    return () => setOutletCount((count) => count - 1);
  }, [isFocused, setOutletCount]);

  return (
    isFocused && <View style={[styles.frame, styles.outlet]}>{toastBar}</View>
  );
}

/** A toast replaces the previous one. An open sheet covers it, so use a `Notice` there. */
export function useShowToast(): (toast: Toast) => void {
  return useRequiredContext(ShowToastContext);
}
