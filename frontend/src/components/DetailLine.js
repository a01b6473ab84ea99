import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { DETAIL_SEPARATOR } from '@/i18n/format';
import { useTheme } from '@/theme';

import { Row } from './Stack';
import { Text } from './Text';

/** A `joinDetails` string, truncated to one line. It also takes the props of `Text`. */
export function DetailLine({ text, fill, ...textProps }) {
  const { isRtl } = useTheme();
  // As one right-to-left paragraph, the line would lose the start of a long English part.
  const parts = isRtl ? text.split(DETAIL_SEPARATOR) : [text];
  const maxLength = Math.max(...parts.map((part) => part.length));
  return (
    <Row gap="xs" fill={fill}>
      {parts.map((part, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <Text aria-hidden style={styles.shortPart} {...textProps}>
              {DETAIL_SEPARATOR.trim()}
            </Text>
          )}
          <Text
            numberOfLines={1}
            style={part.length < maxLength && styles.shortPart}
            {...textProps}
          >
            {part}
          </Text>
        </Fragment>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ shortPart: { flexShrink: 0, maxWidth: '50%' } });
