import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { createStyles, radius, spacing } from '@/theme';

import { Touchable } from './Touchable';

/** A surface whose children are `gap` apart. With `onPress` it must contain no other control. */
export function Card({ gap = 'md', onPress, style, ...props }) {
  const styles = useStyles();
  const cardStyle = [styles.card, { gap: spacing[gap] }, style];
  if (onPress) return <Touchable onPress={() => onPress()} style={cardStyle} {...props} />;
  return <View style={cardStyle} {...props} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card of rows, such as `ListItem`s, with a divider between them. */
export function ListCard({ children }) {
  const styles = useStyles();
  return (
    <Card gap="none" style={styles.listCard}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  },
  listCard: { paddingVertical: 2 },
  divider: { height: 1, backgroundColor: colors.border },
}));
