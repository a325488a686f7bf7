import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/theme/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { ModalSheet } from './ModalSheet';

interface ChoiceSheetProps<Value> {
  visible: boolean;
  title: string;
  message?: string;
  options: readonly { value: Value; label: string; description?: string; leading?: ReactNode }[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A sheet of radio rows that closes on a selection. */
export function ChoiceSheet<Value>({
  visible,
  title,
  message,
  options,
  value,
  onChange,
  onClose,
}: ChoiceSheetProps<Value>): ReactElement {
  const palette = usePalette();

  function selectValue(selectedValue: Value): void {
    onChange(selectedValue);
    onClose();
  }

  return (
    <ModalSheet visible={visible} title={title} onClose={onClose}>
      {message ? <AppText secondary>{message}</AppText> : null}
      <View role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <ListRow
            key={option.label}
            role="radio"
            aria-checked={option.value === value}
            leading={option.leading}
            title={option.label}
            subtitle={option.description}
            trailing={
              option.value === value ? (
                <Icon name="checkmark-circle" size={24} />
              ) : (
                <Icon name="ellipse-outline" size={24} color={palette.controlBorder} />
              )
            }
            onPress={() => selectValue(option.value)}
          />
        ))}
      </View>
    </ModalSheet>
  );
}
