import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DigitBadge } from '@/components/DigitBadge';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { ModalSheet } from '@/components/ModalSheet';
import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/theme';

export interface ThresholdOption<Value> {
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
  const palette = usePalette();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function selectOption(option: ThresholdOption<Value>): void {
    onChange(option.value);
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        leading={selectedOption && renderBadge(selectedOption)}
        title={t('threshold')}
        subtitle={selectedOption?.label}
        aria-label={`${sheetTitle}: ${selectedOption?.label ?? ''}`}
        onPress={() => setIsSheetOpen(true)}
      />
      <ModalSheet visible={isSheetOpen} title={sheetTitle} onClose={() => setIsSheetOpen(false)}>
        <AppText secondary>{explanation}</AppText>
        <View role="radiogroup" aria-label={sheetTitle}>
          {options.map((option) => (
            <ListRow
              key={option.level}
              role="radio"
              aria-checked={option === selectedOption}
              leading={renderBadge(option)}
              title={option.label}
              subtitle={option.description}
              trailing={
                option === selectedOption ? (
                  <Icon name="checkmark-circle" size={24} />
                ) : (
                  <Icon name="ellipse-outline" size={24} color={palette.controlBorder} />
                )
              }
              onPress={() => selectOption(option)}
            />
          ))}
        </View>
      </ModalSheet>
    </>
  );
}
