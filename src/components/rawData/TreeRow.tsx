import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RawRow } from '../../analysis/rawData/rows';
import { useTheme } from '../../hooks/useTheme';
import { radius, space } from '../../theme';
import BranchLine from './BranchLine';
import ValueLine from './ValueLine';

const DEEPEST_INDENT = 5;

interface Props extends RawRow {
  /** Whether the row ends its group. */
  last: boolean;
  onToggle(path: string): void;
}

/** One slice of its group's card, so that a long group is drawn only where it is in sight. */
const TreeRow = ({ node, depth, open, last, onToggle }: Props) => {
  const { colors } = useTheme();
  const indent = Math.min(Math.max(0, depth - 1), DEEPEST_INDENT);
  const line = [styles.line, { paddingLeft: space.lg + indent * space.md }];
  return (
    <View
      style={[
        styles.slice,
        { borderColor: colors.border },
        depth === 0 && [styles.first, { backgroundColor: colors.strip }],
        last && styles.last,
      ]}
    >
      {node.children.length > 0 ? (
        <BranchLine
          node={node}
          top={depth === 0}
          open={open}
          onPress={() => onToggle(node.path)}
          style={line}
        />
      ) : (
        <ValueLine node={node} style={line} />
      )}
    </View>
  );
};

export default memo(TreeRow);

const styles = StyleSheet.create({
  slice: { borderWidth: 1, borderBottomWidth: 0 },
  first: {
    borderTopLeftRadius: radius.tile,
    borderTopRightRadius: radius.tile,
  },
  last: {
    marginBottom: space.sm,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.tile,
    borderBottomRightRadius: radius.tile,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    paddingRight: space.lg,
  },
});
