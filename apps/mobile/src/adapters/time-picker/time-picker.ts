/** A modal picker that is open for as long as it is mounted. Times are 24-hour HH:mm. */
export interface TimePickerProps {
  title: string;
  initialTime: string;
  onConfirm: (time: string) => void;
  onCancel: () => void;
}
