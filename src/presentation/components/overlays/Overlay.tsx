import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ThemeScope } from '../../theme/ThemeProvider';

export interface OverlayProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  onClose(): void;
}

/** A modal over a scrim. The scrim, Android's back button and VoiceOver's escape gesture close it. */
export function Overlay({ isVisible, title, onClose, children }: OverlayProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={isVisible}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <KeyboardAvoidingView behavior="padding" onAccessibilityEscape={onClose} className="flex-1">
          <View
            className="absolute inset-0 bg-scrim"
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          {children}
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}
