import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { space } from '../../theme';
import { Banner } from '../common';
import { useColumn } from '../common/usePage';
import { useConnectionNotice } from './useConnectionNotice';

/** Of the window. With large text the banner scrolls, so that the page stays visible. */
const MAX_HEIGHT_FRACTION = 0.3;

/** Fixed under a header. Renders nothing without a connection notice. */
const ConnectionBanner = () => {
  const notice = useConnectionNotice();
  const column = useColumn();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  return (
    notice && (
      <ScrollView
        alwaysBounceVertical={false}
        style={[styles.scroller, { maxHeight }]}
        contentContainerStyle={column}
      >
        <Banner {...notice} />
      </ScrollView>
    )
  );
};

export default ConnectionBanner;

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginTop: space.sm },
});
