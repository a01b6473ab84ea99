import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { isolateText } from '@/i18n';
import { spacing } from '@/theme';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field } from './Field';
import { Input } from './Input';

// Neither system's decimal keypad has a minus sign.
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/**
 * The field `name` of `form`, with any `TextInput` props. `nextField` makes the return key move
 * to that field, `dependentField` is validated again when this one changes, and `unit` shows
 * after the text.
 */
export function TextField({
  form,
  name,
  label,
  hint,
  fill,
  nextField,
  dependentField,
  unit,
  ...inputProps
}) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name, rules: { deps: dependentField } });
  const returnKeyProps = nextField && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextField),
  };
  return (
    <Field label={label} hint={hint} error={fieldState.error} fill={fill}>
      <Input
        ref={ref}
        label={label}
        value={String(value ?? '')}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={fieldState.invalid}
        trailing={
          Boolean(unit) && (
            <Text variant="small" color="secondary">
              {unit}
            </Text>
          )
        }
        {...returnKeyProps}
        {...inputProps}
      />
    </Field>
  );
}

/** Holds the text as typed. `numberSchema` parses it. */
export function NumberField({ isSigned, ...props }) {
  if (isSigned) return <TextField keyboardType={SIGNED_KEYBOARD_TYPE} {...props} />;
  return <TextField inputMode="decimal" {...props} />;
}

export function EmailField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      name="email"
      label={t('fields.email')}
      icon={Mail}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PhoneField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      name="phone"
      label={t('fields.phone')}
      icon={Smartphone}
      inputMode="tel"
      autoComplete="tel"
      placeholder={isolateText('0300 1234567')}
      {...props}
    />
  );
}

export function PasswordField(props) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const visibilityToggle = (
    <Touchable
      aria-label={t(isVisible ? 'fields.hidePassword' : 'fields.showPassword')}
      hitSlop={spacing.md}
      onPress={() => setIsVisible(!isVisible)}
    >
      <Icon icon={isVisible ? EyeOff : Eye} color="secondary" />
    </Touchable>
  );
  return (
    <TextField
      name="password"
      label={t('fields.password')}
      icon={Lock}
      secureTextEntry={!isVisible}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={visibilityToggle}
      {...props}
    />
  );
}
