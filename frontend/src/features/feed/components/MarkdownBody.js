import { StyleSheet } from 'react-native';
import Markdown, { hasParents } from 'react-native-markdown-display';

import { Row, Stack, Text } from '@/components';
import { openWebLink } from '@/services/links';
import { createStyles, radius, spacing } from '@/theme';

import { markdownParser } from '../markdown';

function getTextVariant(parents) {
  if (parents.some(({ type }) => /^heading[12]$/.test(type))) return 'heading';
  const size = hasParents(parents, 'table') ? 'small' : 'body';
  const isStrong = parents.some(({ type }) => /^(heading\d|strong|th)$/.test(type));
  return isStrong ? `${size}Strong` : size;
}

function getListMarker(item, list) {
  if (list.type === 'bullet_list') return '•';
  return `${Number(list.attributes.start ?? 1) + item.index}.`;
}

function renderLink(node, children) {
  return (
    <Text
      key={node.key}
      role="link"
      color="primary"
      style={styles.link}
      onPress={() => openWebLink(node.attributes.href)}
    >
      {children}
    </Text>
  );
}

const RULES = {
  text: (node, children, parents) => (
    <Text
      key={node.key}
      variant={getTextVariant(parents)}
      color={hasParents(parents, 'link') ? 'primary' : 'text'}
    >
      {node.content}
    </Text>
  ),
  textgroup: (node, children, parents) => (
    <Text
      key={node.key}
      role={parents[0].type.startsWith('heading') ? 'heading' : undefined}
      variant={getTextVariant(parents)}
    >
      {children}
    </Text>
  ),
  list_item: (node, children, parents) => (
    <Row key={node.key} align="flex-start" gap="sm">
      <Text variant="bodyStrong" color="primary">
        {getListMarker(node, parents[0])}
      </Text>
      <Stack gap="xs" fill>
        {children}
      </Stack>
    </Row>
  ),
  link: renderLink,
  blocklink: renderLink,
  // Loading an image would tell its host who reads the post, so only its description shows.
  image: (node) => (
    <Text key={node.key} variant="small" color="secondary">
      {node.attributes.alt}
    </Text>
  ),
};

export function MarkdownBody({ markdown }) {
  return (
    <Markdown
      markdownit={markdownParser}
      rules={RULES}
      style={useMarkdownStyles()}
      mergeStyle={false}
    >
      {markdown}
    </Markdown>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });

const useMarkdownStyles = createStyles(({ colors }) => {
  const code = { color: colors.text, backgroundColor: colors.inset };
  const block = { padding: spacing.md, borderRadius: radius.control };
  const cell = { flex: 1, padding: spacing.sm };
  return {
    body: { gap: spacing.md },
    paragraph: {},
    hardbreak: {},
    strong: {},
    heading1: { marginTop: spacing.sm },
    heading2: { marginTop: spacing.sm },
    bullet_list: { gap: spacing.sm },
    ordered_list: { gap: spacing.sm },
    blockquote: { ...block, gap: spacing.sm, backgroundColor: colors.primaryTint },
    code_inline: code,
    code_block: { ...code, ...block },
    fence: { ...code, ...block },
    hr: { height: 1, backgroundColor: colors.border },
    table: {},
    thead: { backgroundColor: colors.inset },
    tr: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.border },
    th: cell,
    td: cell,
  };
});
