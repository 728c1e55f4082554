import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { space } from '../../theme';
import { usePage } from './usePage';

interface Props<T> extends Omit<FlatListProps<T>, 'onRefresh'> {
  onRefresh?(): unknown;
}

const Gap = () => <View style={styles.gap} />;

/** `Screen` for a long list: only the rows near the view are drawn. */
const ListScreen = <T,>({ onRefresh, ...list }: Props<T>) => {
  const { column, foot, scrolling } = usePage(onRefresh);
  return (
    <FlatList
      {...scrolling}
      contentContainerStyle={[column, foot]}
      ItemSeparatorComponent={Gap}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={styles.footer}
      {...list}
    />
  );
};

export default ListScreen;

const styles = StyleSheet.create({
  gap: { height: space.sm },
  header: { gap: space.md, paddingBottom: space.md },
  footer: { gap: space.md, paddingTop: space.md },
});
