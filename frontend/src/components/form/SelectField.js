import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { useDisclosure } from '@/hooks/useDisclosure';
import { useTheme } from '@/theme';

import { Button } from '../Button';
import { Icon } from '../Icon';
import { Sheet } from '../overlays/Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field } from './Field';
import { useControlStyle } from './useControlStyle';

const NO_SELECTION = '';

/**
 * The platform's picker over `options` (`{ value: string, label }`). With a `placeholder`, or
 * until the user chooses, the first item stands for null.
 */
export function Select({ label, hint, error, fill, icon, options, placeholder, value, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const sheet = useDisclosure();
  const controlStyle = useControlStyle({ hasError: Boolean(error) });
  const selectedOption = options.find((option) => option.value === value);
  const placeholderLabel = placeholder ?? t('fields.choose');
  const valueLabel = selectedOption?.label ?? placeholderLabel;

  const summary = (
    <>
      {icon && <Icon icon={icon} color="secondary" />}
      <Text color={selectedOption ? 'text' : 'secondary'} fill>
        {valueLabel}
      </Text>
      <Icon icon={ChevronDown} color="secondary" />
    </>
  );
  const renderPicker = (style) => (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value ?? NO_SELECTION}
      onValueChange={(selected) => onChange(selected === NO_SELECTION ? null : selected)}
      itemStyle={{ color: colors.text }}
      style={style}
    >
      {(placeholder !== undefined || !selectedOption) && (
        <Picker.Item value={NO_SELECTION} label={placeholderLabel} />
      )}
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );

  // iOS draws the picker as a wheel, so it goes in a sheet. Android opens its own dialog.
  return (
    <Field label={label} hint={hint} error={error} fill={fill}>
      {Platform.OS === 'ios' ? (
        <>
          <Touchable
            aria-label={`${label}, ${valueLabel}`}
            onPress={() => {
              Keyboard.dismiss();
              sheet.open();
            }}
            style={controlStyle}
          >
            {summary}
          </Touchable>
          <Sheet
            title={label}
            isOpen={sheet.isOpen}
            onClose={sheet.close}
            footer={<Button label={t('actions.done')} onPress={sheet.close} />}
          >
            {renderPicker()}
          </Sheet>
        </>
      ) : (
        <View style={controlStyle}>
          {summary}
          {renderPicker(styles.invisibleOverlay)}
        </View>
      )}
    </Field>
  );
}

export function SelectField({ form, name, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Select value={field.value} onChange={field.onChange} error={fieldState.error} {...props} />
  );
}

const styles = StyleSheet.create({
  invisibleOverlay: {
    position: 'absolute',
    top: 0,
    start: 0,
    width: '100%',
    height: '100%',
    // TalkBack skips a view whose opacity is 0.
    opacity: 0.001,
  },
});
