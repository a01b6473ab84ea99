import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '@/components';
import { radius, spacing, useTheme } from '@/theme';
import { readLocalDate, readLocalTime, toLocalDateObject } from '@/utils/dates';

export function DateTimePicker({
  isOpen,
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onClose,
}) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const inputRef = useRef(null);
  const inputStyle = {
    padding: spacing.lg,
    border: `1px solid ${colors.controlBorder}`,
    borderRadius: radius.control,
    background: colors.card,
    colorScheme: isDark ? 'dark' : 'light',
    font: '18px Inter_400Regular',
  };

  function confirmValue() {
    const input = inputRef.current;
    if (!input.reportValidity()) return;
    onConfirm(
      mode === 'date'
        ? toLocalDateObject(input.value)
        : toLocalDateObject(readLocalDate(value), input.value),
    );
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      onClose={onClose}
      footer={<Button label={t('actions.done')} onPress={confirmValue} />}
    >
      <input
        ref={inputRef}
        aria-label={title}
        type={mode}
        required
        defaultValue={mode === 'date' ? readLocalDate(value) : readLocalTime(value)}
        min={minimumDate && readLocalDate(minimumDate)}
        max={maximumDate && readLocalDate(maximumDate)}
        style={inputStyle}
      />
    </Sheet>
  );
}
