import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

/** Ends a searchable list, so that its last rows can scroll above the keyboard. */
export function KeyboardSpacer(): ReactElement {
  const height = useKeyboardState((state) => state.height);
  return <View style={{ height }} />;
}
