import { useEffect } from 'react';
import { Keyboard, Modal, View } from 'react-native';

/**
 * Dims the whole screen behind its children. It is the system's modal, which holds the focus and
 * covers the tab bar. Android's back button and VoiceOver's escape gesture both call `onClose`.
 */
export function Overlay({ title, onClose, className, ...backdrop }) {
  // While a field keeps the focus, a phone spends the first tap on closing its keyboard.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View
        onAccessibilityEscape={onClose}
        className={`flex-1 bg-sky-ink/60 ${className}`}
        {...backdrop}
      />
    </Modal>
  );
}
