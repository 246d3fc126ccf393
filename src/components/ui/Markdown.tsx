import { openBrowserAsync } from 'expo-web-browser';
import { Text, View } from 'react-native';
import MarkdownDisplay, {
  MarkdownIt,
  type ASTNode,
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';

import { fontFamilies, radii, typeScale, useThemeColors, type Palette } from '@/theme';

const parser = MarkdownIt({ html: false, typographer: true });
// A link with any other scheme stays plain text, so that content cannot open another app.
parser.validateLink = (url: string) => /^https:\/\//i.test(url);

function openLink(node: ASTNode) {
  void openBrowserAsync(String(node.attributes.href));
}

const renderHeading: RenderFunction = (node, children) => (
  <View key={node.key} accessible role="heading" className="mb-1.5 mt-3">
    {children}
  </View>
);

const rules: RenderRules = {
  heading1: renderHeading,
  heading2: renderHeading,
  heading3: renderHeading,
  heading4: renderHeading,
  heading5: renderHeading,
  heading6: renderHeading,
  // Loading an image would reveal the reader's IP address to its host.
  image: () => null,
  link: (node, children) => (
    <Text key={node.key} role="link" onPress={() => openLink(node)}>
      {children}
    </Text>
  ),
  // The library's default for a link around an image opens it outside the in-app browser.
  blocklink: () => null,
};

function createStyles(colors: Palette) {
  const heading = { ...typeScale.heading, fontFamily: fontFamilies.semibold };
  const subheading = { ...typeScale.article, fontFamily: fontFamilies.semibold };
  const block = { borderRadius: radii.field, marginBottom: 12 };
  const codeBlock = { ...block, backgroundColor: colors['surface-muted'], padding: 12 };
  const listMarker = { color: colors.primary, fontFamily: fontFamilies.bold, minWidth: 20, marginRight: 4 };
  const tableCell = { ...typeScale.small, flex: 1, padding: 10 };

  return {
    body: { ...typeScale.article, fontFamily: fontFamilies.regular, color: colors.foreground },
    heading1: heading,
    heading2: heading,
    heading3: subheading,
    heading4: subheading,
    heading5: subheading,
    heading6: subheading,
    paragraph: { marginBottom: 12 },
    strong: { fontFamily: fontFamilies.semibold },
    em: { fontFamily: fontFamilies.italic },
    link: { color: colors.primary, fontFamily: fontFamilies.semibold, textDecorationLine: 'underline' },
    blockquote: { ...block, backgroundColor: colors['primary-soft'], paddingHorizontal: 16, paddingTop: 12 },
    bullet_list: { marginBottom: 4 },
    ordered_list: { marginBottom: 4 },
    list_item: { flexDirection: 'row', marginBottom: 8 },
    bullet_list_icon: listMarker,
    ordered_list_icon: listMarker,
    code_inline: { backgroundColor: colors['surface-muted'] },
    code_block: codeBlock,
    fence: codeBlock,
    hr: { backgroundColor: colors.border, height: 1, marginVertical: 12 },
    table: { ...block, borderWidth: 1, borderColor: colors.border, overflow: 'hidden' },
    thead: { backgroundColor: colors['surface-muted'], marginTop: -1 },
    tr: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border },
    th: { ...tableCell, fontFamily: fontFamilies.semibold },
    td: tableCell,
  } as const;
}

/** Renders Markdown in the article type style, without raw HTML or images; https links open in the in-app browser. */
export function Markdown({ children }: { children: string }) {
  const colors = useThemeColors();

  return (
    <MarkdownDisplay markdownit={parser} rules={rules} style={createStyles(colors)} mergeStyle={false}>
      {children}
    </MarkdownDisplay>
  );
}
