export function DevTimePicker(): null {
  return null;
}
