import { Children } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row } from '@/components';
import { useTheme } from '@/theme';

const URDU_WIDTH_RATIO = 1.15;

/** Fields of equal width, which wrap below `minFieldWidth` times the font scale. */
export function FieldRow({ minFieldWidth, children }) {
  const textScale = useWindowDimensions().fontScale * (useTheme().isRtl ? URDU_WIDTH_RATIO : 1);
  const fieldStyle = { flexGrow: 1, flexShrink: 1, flexBasis: minFieldWidth * textScale };
  return (
    <Row gap="sm" align="flex-start" wrap>
      {Children.map(children, (field) => (
        <View style={fieldStyle}>{field}</View>
      ))}
    </Row>
  );
}
