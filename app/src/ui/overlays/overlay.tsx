import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';
import { DoubleTapGuard } from '../controls/double-tap-guard';

const styles = StyleSheet.create({ content: { flex: 1, overflow: 'hidden' } });

interface OverlayProps {
  label: string;
  /** True while another overlay is open over this one. */
  isCovered?: boolean;
  /** Called by Android's Back, the Escape key and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * On iOS, `Modal` presents a view controller. The app freezes if a nested pair
 * unmounts together, or if one mounts while an unrelated one is presented.
 * `FullWindowOverlay` only adds a subview to the window.
 */
function WindowOverlay({
  isCovered = false,
  onRequestClose,
  children,
}: OverlayProps): ReactNode {
  // Otherwise a field behind the overlay keeps the focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={!isCovered}>
      <View
        // The native container ignores child indexes, so it gets a single child.
        collapsable={false}
        aria-hidden={isCovered}
        onAccessibilityEscape={onRequestClose}
        // As in `Modal`, touches must not bubble to React ancestors.
        onStartShouldSetResponder={() => true}
        style={styles.content}
      >
        {children}
      </View>
    </FullWindowOverlay>
  );
}

function ModalOverlay({
  label,
  isCovered,
  onRequestClose,
  children,
}: OverlayProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={isCovered}
      onRequestClose={onRequestClose}
    >
      {/* On Android, a Modal is outside the root view's gesture handling. */}
      <GestureHandlerRootView style={styles.content}>
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}

const PlatformOverlay = Platform.OS === 'ios' ? WindowOverlay : ModalOverlay;

/** A transparent modal layer over the whole window, open while it is mounted. */
export function Overlay({ children, ...props }: OverlayProps): ReactNode {
  const { isCovered, onRequestClose } = props;
  const navigation = useContext(NavigationContext);

  // A link or the browser's Back can change the screen beneath the overlay.
  useEffect(() => {
    if (!isCovered) {
      return navigation?.addListener('blur', () => onRequestClose());
    }
  }, [navigation, isCovered, onRequestClose]);

  return (
    <PlatformOverlay {...props}>
      {children}
      <DoubleTapGuard />
    </PlatformOverlay>
  );
}
