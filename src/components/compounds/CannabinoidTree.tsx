import { selectionAsync } from 'expo-haptics';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';

import { Text } from '@/components/ui';
import { toneStyles, type ToneStyle } from '@/components/ui/tones';
import type { Cannabinoid } from '@/dtos';
import { fontFamilies, layout, mergeClasses, typeScale, useThemeColors } from '@/theme';
import { layOutTree, type TreeNode } from '@/utils/knowledge/tree-layout';

const NODE_HEIGHT = layout.touchTarget;
const MAX_NODE_WIDTH = 92;
const NODE_GAP = 8;
const MIN_COLUMN_WIDTH = 72;
const EDGE_HEIGHT = 62;
/** The part of an edge that bends; its label stands beside the straight rest. */
const CURVE_HEIGHT = 42;
const LABEL_OFFSET = 7;
const SELECTED_STYLE: ToneStyle = { containerClass: 'bg-accent', contentColor: 'on-accent' };

interface Point {
  x: number;
  y: number;
}

interface EdgeProps {
  /** The top centre of the parent node. */
  from: Point;
  /** The top centre of the child node. */
  to: Point;
  label?: string;
  isHighlighted: boolean;
}

function Edge({ from, to, label, isHighlighted }: EdgeProps) {
  const colors = useThemeColors();
  const startY = from.y + NODE_HEIGHT;
  const controlY = startY + CURVE_HEIGHT / 2;
  return (
    <G>
      <Path
        d={`M ${from.x} ${startY} C ${from.x} ${controlY + 8} ${to.x} ${controlY - 8} ${to.x} ${startY + CURVE_HEIGHT} V ${to.y}`}
        fill="none"
        stroke={isHighlighted ? colors.accent : colors.border}
        strokeWidth={2.5}
      />
      <SvgText
        x={to.x + LABEL_OFFSET}
        y={to.y - LABEL_OFFSET}
        fill={isHighlighted ? colors.accent : colors['foreground-muted']}
        fontFamily={fontFamilies.medium}
        fontSize={typeScale.caption.fontSize}
      >
        {label}
      </SvgText>
    </G>
  );
}

interface CannabinoidTreeProps {
  cannabinoids: Cannabinoid[];
  /** From the root to draw down to the selected cannabinoid. */
  path: Cannabinoid[];
  onSelect: (cannabinoidId: string) => void;
}

/** One line of the cannabinoid family with `path` highlighted; it scrolls sideways if it is too wide. */
export function CannabinoidTree({ cannabinoids, path, onSelect }: CannabinoidTreeProps) {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const { nodes, columnCount, rowCount } = layOutTree(cannabinoids, path[0]);
  const columnWidth = Math.max(
    (windowWidth - 2 * layout.screenPadding) / columnCount,
    MIN_COLUMN_WIDTH * fontScale,
  );
  const nodeWidth = Math.min(columnWidth - NODE_GAP, MAX_NODE_WIDTH * fontScale);
  const width = columnCount * columnWidth + 2 * layout.screenPadding;
  const height = rowCount * (NODE_HEIGHT + EDGE_HEIGHT) - EDGE_HEIGHT;

  const isOnPath = ({ item }: TreeNode<Cannabinoid>) => path.includes(item);
  const getPosition = ({ column, depth }: TreeNode<Cannabinoid>): Point => ({
    x: layout.screenPadding + (column + 0.5) * columnWidth,
    y: depth * (NODE_HEIGHT + EDGE_HEIGHT),
  });

  function renderEdge(node: TreeNode<Cannabinoid>) {
    const parent = nodes.find(({ item }) => item.id === node.item.parentId);
    if (!parent) return null;
    return (
      <Edge
        key={node.item.id}
        from={getPosition(parent)}
        to={getPosition(node)}
        label={node.item.conversion}
        isHighlighted={isOnPath(node)}
      />
    );
  }

  function renderNode(node: TreeNode<Cannabinoid>) {
    const { id, name, fullName } = node.item;
    const { x, y } = getPosition(node);
    const isSelected = node.item === path.at(-1);
    const { containerClass, contentColor } = isSelected
      ? SELECTED_STYLE
      : toneStyles[isOnPath(node) ? 'accent' : 'primary'];
    return (
      <Pressable
        key={id}
        role="radio"
        aria-checked={isSelected}
        accessibilityHint={fullName}
        onPress={() => {
          void selectionAsync();
          onSelect(id);
        }}
        className={mergeClasses(
          'absolute items-center justify-center rounded-full px-1 active:opacity-70',
          containerClass,
        )}
        style={{ left: x - nodeWidth / 2, top: y, width: nodeWidth, height: NODE_HEIGHT }}
      >
        <Text
          variant="smallStrong"
          color={contentColor}
          numberOfLines={1}
          adjustsFontSizeToFit
          className="font-bold"
        >
          {name}
        </Text>
      </Pressable>
    );
  }

  return (
    <View className="-mx-4 mb-2">
      <ScrollView horizontal alwaysBounceHorizontal={false}>
        <View role="radiogroup" aria-label="Family tree" style={{ width, height }}>
          <View aria-hidden>
            <Svg width={width} height={height}>
              {nodes.filter((node) => !isOnPath(node)).map(renderEdge)}
              {nodes.filter(isOnPath).map(renderEdge)}
            </Svg>
          </View>
          {nodes.map(renderNode)}
        </View>
      </ScrollView>
    </View>
  );
}
