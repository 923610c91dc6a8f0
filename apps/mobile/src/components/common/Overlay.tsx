import { useEffect, useRef, type PropsWithChildren } from 'react';
import { Modal, Platform } from 'react-native';

interface OverlayProps {
  label: string;
  visible: boolean;
  onRequestClose(): void;
  /** Called after the modal is dismissed. iOS cannot present a modal, picker or share sheet before then. */
  onDismiss?(): void;
}

/** A transparent full-screen modal that calls `onDismiss` on every platform. */
export function Overlay({ label, visible, onRequestClose, onDismiss, children }: PropsWithChildren<OverlayProps>) {
  const wasVisible = useRef(visible);

  // Modal does not call onDismiss on Android, where it closes with the render that hides it.
  useEffect(() => {
    if (Platform.OS === 'android' && wasVisible.current && !visible) onDismiss?.();
    wasVisible.current = visible;
  }, [visible, onDismiss]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={visible}
      onRequestClose={onRequestClose}
      onDismiss={onDismiss}
    >
      {children}
    </Modal>
  );
}
