import { StyleSheet, Text, View } from 'react-native';
import Markdown, { hasParents } from 'react-native-markdown-display';
import { fontFamilies, spacing } from '@/theme';
import { markdownParser } from '@/utils/markdown';
import { AppText } from './AppText';
import { Card } from './Card';
import { Heading } from './Heading';
import { Icon } from './Icon';
import { MarkdownListItem } from './MarkdownListItem';
import { MediaRow } from './MediaRow';

function renderBlocks(node, children) {
  return (
    <View key={node.key} style={styles.blocks}>
      {children}
    </View>
  );
}

function renderTextGroup(node, children, ancestors) {
  if (ancestors.some((ancestor) => ancestor.type.startsWith('heading'))) {
    return (
      <Heading key={node.key} variant="subheading" color="primaryLight" style={styles.heading}>
        {children}
      </Heading>
    );
  }
  return (
    <AppText key={node.key} variant={hasParents(ancestors, 'blockquote') ? 'bodyBold' : 'body'}>
      {children}
    </AppText>
  );
}

function renderEmphasis(node, children) {
  return (
    <Text key={node.key} style={styles.emphasis}>
      {children}
    </Text>
  );
}

function renderListItem(node, children, [list]) {
  const firstNumber = Number(list.attributes.start ?? 1);
  return (
    <MarkdownListItem
      key={node.key}
      number={list.type === 'ordered_list' ? firstNumber + node.index : null}
    >
      {children}
    </MarkdownListItem>
  );
}

function renderCallout(node, children) {
  return (
    <Card key={node.key} tone="primary">
      <MediaRow align="flex-start" leading={<Icon name="sun" size={24} color="primary" />}>
        {children}
      </MediaRow>
    </Card>
  );
}

const RENDER_RULES = {
  body: renderBlocks,
  paragraph: renderBlocks,
  bullet_list: renderBlocks,
  ordered_list: renderBlocks,
  list_item: renderListItem,
  blockquote: renderCallout,
  textgroup: renderTextGroup,
  strong: renderEmphasis,
  // No italic font is bundled.
  em: renderEmphasis,
  text: (node) => node.content,
  softbreak: () => ' ',
  hardbreak: () => '\n',
};

/** Renders the Markdown string `children`: headings, lists, emphasis, and quotes as callouts. */
export function MarkdownBody({ children }) {
  return (
    <Markdown markdownit={markdownParser} rules={RENDER_RULES}>
      {children}
    </Markdown>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.gap },
  heading: { marginTop: spacing.small },
  emphasis: { fontFamily: fontFamilies.bodyBold },
});
