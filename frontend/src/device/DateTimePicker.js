import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { clamp } from 'date-fns/clamp';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button, Sheet } from '@/components';
import { useTheme } from '@/theme';

// Without a minimum, Android's picker starts at 1970 once it has a maximum.
const EARLIEST_DATE = new Date(1900, 0, 1);
const LATEST_DATE = new Date(2100, 0, 1);

/**
 * A dialog on Android and a wheel in a sheet on iOS. Its values are Dates in the phone's zone.
 * @param {{ isOpen: boolean, mode: 'date' | 'time', title: string, value: Date,
 *   minimumDate?: Date, maximumDate?: Date, onConfirm: (value: Date) => void,
 *   onClose: () => void }} props
 */
export function DateTimePicker({
  isOpen,
  title,
  mode,
  value,
  minimumDate = EARLIEST_DATE,
  maximumDate = LATEST_DATE,
  onConfirm,
  onClose,
}) {
  const pickerProps = {
    mode,
    minimumDate,
    maximumDate,
    value: clamp(value, { start: minimumDate, end: maximumDate }),
  };
  if (Platform.OS === 'android') {
    return (
      isOpen && (
        <AndroidDialog
          {...pickerProps}
          onValueChange={(_, selected) => onConfirm(selected)}
          onDismiss={onClose}
        />
      )
    );
  }
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <IosWheel {...pickerProps} onConfirm={onConfirm} />
    </Sheet>
  );
}

function AndroidDialog(props) {
  // The library reopens its dialog, and discards the selection, whenever a prop changes.
  const [initialProps] = useState(props);
  return <NativeDateTimePicker {...initialProps} />;
}

function IosWheel({ value, onConfirm, ...pickerProps }) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <>
      <NativeDateTimePicker
        {...pickerProps}
        display="spinner"
        themeVariant={isDark ? 'dark' : 'light'}
        value={selectedValue}
        onValueChange={(_, selected) => setSelectedValue(selected)}
        style={styles.wheel}
      />
      <Button label={t('actions.done')} onPress={() => onConfirm(selectedValue)} />
    </>
  );
}

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
