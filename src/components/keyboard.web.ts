// A browser makes room for its own keyboard, so the library and Reanimated under it need not load.
export { ScrollView as KeyboardAwareScrollView, View as KeyboardStickyView } from 'react-native';

/** react-native-web takes any scroll for a drag, even the one that brings a field into view. */
export const KEYBOARD_DISMISS_MODE = 'none';
