import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

/** One line of terms or detail. */
export function IconText({
  icon,
  text,
  variant = 'small',
  color = 'secondary',
  iconColor = color,
}) {
  return (
    <Row gap="sm">
      <Icon icon={icon} size={variant === 'caption' ? 16 : 18} color={iconColor} />
      <Text variant={variant} color={color} fill>
        {text}
      </Text>
    </Row>
  );
}
