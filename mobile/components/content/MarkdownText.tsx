import { drawingAt } from '@driver-health/core/content/drawings';
import { mayOpenLink } from '@driver-health/core/content/markdown';
import { asMarkdown } from '@driver-health/core/content/plainText';
import { Fragment, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import Markdown, {
  MarkdownIt,
  renderRules,
  type ASTNode,
  type RenderRules,
} from 'react-native-markdown-display';
import { Txt } from '@/components/ui/Txt';
import { MarkdownCell, MarkdownTable } from './MarkdownTable';
import { useMarkdownStyles } from './markdownStyles';
import { OutsideLink } from './OutsideLink';
import { Picture } from './Picture';

// Raw HTML stays text. A bare e-mail or web address becomes a link.
const parser = MarkdownIt({ html: false, linkify: true });
// A refused link stays as it was typed, so it does not look like one that opens.
parser.validateLink = (href: string) => mayOpenLink(href) || href.startsWith('/images/');

function heading(
  node: ASTNode,
  children: ReactNode[],
  _parents: ASTNode[],
  styles: Record<string, object>,
): ReactNode {
  return (
    <View key={node.key} accessible role="heading" aria-level={3} style={styles[`_VIEW_SAFE_${node.type}`]}>
      {children}
    </View>
  );
}

const cell: RenderRules[string] = ({ key, index }, children) => (
  <MarkdownCell key={key} column={index}>
    {children}
  </MarkdownCell>
);

/** Markdown numbers a list itself, which would turn the dates `3. May` and `17. May` into the 3rd and the 4th. */
const listItem: RenderRules[string] = (node, children, parents, styles) => {
  const typedIndex =
    Number((node as ASTNode & { sourceInfo: string }).sourceInfo) - (parents[0]?.attributes.start ?? 1);
  return renderRules.list_item?.({ ...node, index: typedIndex || node.index }, children, parents, styles);
};

const RULES: RenderRules = {
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, heading])),
  list_item: listItem,
  table: (node, children) => (
    <MarkdownTable key={node.key} node={node}>
      {children}
    </MarkdownTable>
  ),
  th: cell,
  td: cell,
  link: ({ key, attributes }, children) =>
    mayOpenLink(attributes.href) ? (
      <OutsideLink key={key} href={attributes.href}>
        {children}
      </OutsideLink>
    ) : (
      <Text key={key}>{children}</Text>
    ),
  // A link around a picture: the picture shows, and opens nothing.
  blocklink: ({ key }, children) => <Fragment key={key}>{children}</Fragment>,
  image: ({ key, attributes: { src, alt } }) =>
    drawingAt(src) ? (
      <Picture key={key} path={src} label={alt} />
    ) : (
      <Txt key={key} tone="quiet">
        {alt ? `[Picture not shown: ${alt}]` : '[Picture not shown]'}
      </Txt>
    ),
};

export function MarkdownText({ markdown }: { markdown: string }): ReactNode {
  return (
    <Markdown markdownit={parser} rules={RULES} style={useMarkdownStyles()} mergeStyle={false}>
      {asMarkdown(markdown)}
    </Markdown>
  );
}
