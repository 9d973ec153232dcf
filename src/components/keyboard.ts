export {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

export const KEYBOARD_DISMISS_MODE = 'on-drag';
