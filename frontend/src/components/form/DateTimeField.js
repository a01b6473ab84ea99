import Calendar from 'lucide-react-native/icons/calendar';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useDisclosure } from '@/hooks/useDisclosure';
import { formatClockTime, formatDate } from '@/i18n/format';
import { getAdapters } from '@/services/adapters';
import { spacing } from '@/theme';
import { getToday, readLocalDate, readLocalTime, toLocalDateObject } from '@/utils/dates';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field } from './Field';
import { useControlStyle } from './useControlStyle';

// No zone changes its offset on this day, so every time of day exists on it.
const TIME_REFERENCE_DATE = '2026-01-07';

const MODES = {
  date: {
    icon: Calendar,
    formatValue: formatDate,
    getDefaultValue: getToday,
    toDateObject: toLocalDateObject,
    readValue: readLocalDate,
  },
  time: {
    icon: Clock,
    formatValue: formatClockTime,
    getDefaultValue: () => '09:00',
    toDateObject: (time) => toLocalDateObject(TIME_REFERENCE_DATE, time),
    readValue: readLocalTime,
  },
};

/**
 * The platform's picker for a `YYYY-MM-DD` date or, with `mode="time"`, an `HH:mm` time.
 * `initialValue` is where the picker opens while the value is null.
 */
export function DateTimeInput({
  mode = 'date',
  label,
  hint,
  error,
  fill,
  placeholder,
  value,
  initialValue,
  minimumDate,
  maximumDate,
  isClearable,
  onChange,
}) {
  const { t } = useTranslation();
  const adapters = getAdapters();
  const picker = useDisclosure();
  const controlStyle = useControlStyle({ isFocused: picker.isOpen, hasError: Boolean(error) });
  const { icon, formatValue, getDefaultValue, toDateObject, readValue } = MODES[mode];
  const valueLabel = value ? formatValue(value) : (placeholder ?? t('fields.choose'));

  function openPicker() {
    Keyboard.dismiss();
    picker.open();
  }

  function confirmValue(dateObject) {
    picker.close();
    onChange(readValue(dateObject));
  }

  return (
    <Field label={label} hint={hint} error={error} fill={fill}>
      <View style={controlStyle}>
        <Touchable
          aria-label={`${label}, ${valueLabel}`}
          onPress={openPicker}
          style={styles.trigger}
        >
          <Icon icon={icon} size={18} color="secondary" />
          <Text color={value ? 'text' : 'secondary'} fill>
            {valueLabel}
          </Text>
        </Touchable>
        {isClearable && Boolean(value) && (
          <Touchable
            aria-label={t('fields.clearField', { label })}
            hitSlop={spacing.md}
            onPress={() => onChange(null)}
          >
            <Icon icon={CircleX} color="secondary" />
          </Touchable>
        )}
      </View>
      <adapters.DateTimePicker
        isOpen={picker.isOpen}
        mode={mode}
        title={label}
        value={toDateObject(value || initialValue || getDefaultValue())}
        minimumDate={minimumDate ? toLocalDateObject(minimumDate) : undefined}
        maximumDate={maximumDate ? toLocalDateObject(maximumDate) : undefined}
        onConfirm={confirmValue}
        onClose={picker.close}
      />
    </Field>
  );
}

export function DateTimeField({ form, name, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <DateTimeInput
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  trigger: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.sm,
  },
});
