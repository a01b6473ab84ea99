import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { Icon } from '../Icon';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { useIosAnnouncement } from '../useIosAnnouncement';

/** `error` is react-hook-form's. Its message is a catalogue key, or `{ key, values }`. */
export function FieldError({ error, label }) {
  const { t } = useTranslation();
  const message = error?.message ?? error?.root?.message;
  const text = message && t(message.key ?? message, message.values);
  useIosAnnouncement(text && label ? `${label}, ${text}` : text);
  if (!text) return null;
  return (
    <Row role="alert" aria-live="polite" gap="xs">
      <Icon icon={CircleAlert} size={14} color="danger" />
      <Text variant="caption" color="danger" fill>
        {text}
      </Text>
    </Row>
  );
}

/** A label above a control, and its error or hint below. `fill` shares the width of a row. */
export function Field({ label, hint, error, fill, children }) {
  return (
    <Stack gap="xs" fill={fill}>
      <Text variant="smallStrong">{label}</Text>
      {children}
      <FieldError error={error} label={label} />
      {Boolean(hint) && !error && (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      )}
    </Stack>
  );
}
