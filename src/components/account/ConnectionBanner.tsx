import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Banner } from '../common';
import { useColumn } from '../common/usePage';
import { useConnectionNotice } from './useConnectionNotice';

/** Stands under a header, and draws nothing while all is well. */
const ConnectionBanner = () => {
  const notice = useConnectionNotice();
  const column = useColumn();
  return (
    notice && (
      <View style={[column, styles.gutter]}>
        <Banner {...notice} />
      </View>
    )
  );
};

export default ConnectionBanner;

const styles = StyleSheet.create({
  gutter: { marginTop: space.sm },
});
