import { TextInput } from 'react-native';

/** Changing the text of the input labelled `title` confirms that time. */
export function FakeTimePicker({ title, initialTime, onConfirm }) {
  return <TextInput aria-label={title} defaultValue={initialTime} onChangeText={onConfirm} />;
}
