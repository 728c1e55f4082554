import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { convertedValue } from '../../analysis/rawData/converted';
import { isToken, maskValue } from '../../analysis/rawData/mask';
import type { RawNode } from '../../analysis/rawData/tree';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { Icon, Row, Text, Touchable } from '../common';

interface Props {
  node: RawNode;
  style: StyleProp<ViewStyle>;
}

/** A tap copies the value. */
const ValueLine = ({ node, style }: Props) => {
  const { t } = useTranslation();
  const { device } = useServices();
  const toast = useToast();
  const converted = convertedValue(node, useFormat());

  const copy = () => {
    device.copyText(maskValue(node));
    toast.success(
      t('rawData.copiedOne', { key: node.key }),
      isToken(node) ? t('rawData.tokensMasked') : undefined,
    );
  };

  const words = (
    <View style={styles.words}>
      <Text variant="label" color="muted">
        {node.key}
      </Text>
      <Row wrap>
        <Text variant="strong">{node.text || t('rawData.gone')}</Text>
        {!!converted && (
          <Text variant="pill" color="accent">
            {converted}
          </Text>
        )}
        {node.was !== undefined && (
          <Text variant="label" color="warning">
            {node.was
              ? t('rawData.was', { value: node.was })
              : t('rawData.new')}
          </Text>
        )}
      </Row>
    </View>
  );

  return node.text ? (
    <Touchable
      accessibilityHint={t('rawData.copyHint')}
      onPress={copy}
      style={style}
    >
      {words}
      <Icon name="copy" size={12} color="muted" />
    </Touchable>
  ) : (
    <View style={style}>{words}</View>
  );
};

export default ValueLine;

const styles = StyleSheet.create({
  words: { flex: 1 },
});
