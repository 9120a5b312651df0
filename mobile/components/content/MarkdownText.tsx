import { drawingAt } from '@driver-health/core/content/drawings';
import { mayOpenLink } from '@driver-health/core/content/markdown';
import { Fragment, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import Markdown, { MarkdownIt, type ASTNode, type RenderRules } from 'react-native-markdown-display';
import { Txt } from '@/components/ui/Txt';
import { useMarkdownStyles } from './markdownStyles';
import { OutsideLink } from './OutsideLink';
import { Picture } from './Picture';

// Raw HTML stays text. A bare e-mail or https address becomes a link.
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

const RULES: RenderRules = {
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, heading])),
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
      {markdown}
    </Markdown>
  );
}
