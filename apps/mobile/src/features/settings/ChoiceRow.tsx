import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { ModalSheet } from '@/components/ModalSheet';

interface ChoiceRowProps<Value> {
  title: string;
  icon: IconName;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the selected option and opens a sheet with all of them. */
export function ChoiceRow<Value extends string>({
  title,
  icon,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <ModalSheet visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={title}>
          <ListCard>
            {options.map((option) => (
              <ListRow
                key={option.value}
                role="radio"
                aria-checked={option.value === value}
                title={option.label}
                trailing={
                  <Icon
                    name={option.value === value ? 'radio-button-on' : 'radio-button-off'}
                    size={24}
                  />
                }
                onPress={() => selectValue(option.value)}
              />
            ))}
          </ListCard>
        </View>
      </ModalSheet>
    </>
  );
}
