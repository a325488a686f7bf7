import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet } from '@/components/ChoiceSheet';
import { DigitBadge } from '@/components/DigitBadge';
import { ListRow } from '@/components/ListRow';
import type { Tone } from '@/theme/palette';

interface ThresholdOption<Value> {
  value: Value;
  /** The threshold's number on its scale. */
  level: number;
  label: string;
  description: string;
  tone: Tone;
}

interface ThresholdRowProps<Value> {
  sheetTitle: string;
  explanation: string;
  options: readonly ThresholdOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

const BADGE_SIZE = 36;

function renderBadge({ level, tone }: ThresholdOption<unknown>): ReactElement {
  return <DigitBadge text={String(level)} colors={tone} size={BADGE_SIZE} />;
}

/** Shows the selected threshold. A tap opens a sheet that explains each option. */
export function ThresholdRow<Value>({
  sheetTitle,
  explanation,
  options,
  value,
  onChange,
}: ThresholdRowProps<Value>): ReactElement {
  const { t } = useTranslation('alerts');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <ListRow
        leading={selectedOption && renderBadge(selectedOption)}
        title={t('threshold')}
        subtitle={selectedOption?.label}
        aria-label={`${sheetTitle}: ${selectedOption?.label ?? ''}`}
        onPress={() => setIsSheetOpen(true)}
      />
      <ChoiceSheet
        visible={isSheetOpen}
        title={sheetTitle}
        message={explanation}
        options={options.map((option) => ({ ...option, leading: renderBadge(option) }))}
        value={value}
        onChange={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
