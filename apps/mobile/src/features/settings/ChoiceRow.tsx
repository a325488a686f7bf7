import { useState, type ReactElement } from 'react';

import { ChoiceSheet } from '@/components/ChoiceSheet';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';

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
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        visible={isOpen}
        title={title}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
