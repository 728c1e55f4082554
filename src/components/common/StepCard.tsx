import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radius, space } from '../../theme';
import Card from './Card';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

interface Props {
  number: number;
  title: string;
  state?: 'done' | 'current' | 'waiting';
  children?: ReactNode;
}

const StepCard = ({ number, title, state = 'current', children }: Props) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const waiting = state === 'waiting';
  const done = state === 'done';
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <View
          accessible
          role="img"
          aria-label={t(done ? 'common.stepDone' : 'common.step', { number })}
          style={[
            styles.number,
            { backgroundColor: waiting ? colors.card : colors.primary },
          ]}
        >
          {done ? (
            <Icon name="check" size={14} color="onFill" />
          ) : (
            <Text
              variant="strong"
              color={waiting ? 'muted' : 'onFill'}
              maxFontSizeMultiplier={1.4}
            >
              {number}
            </Text>
          )}
        </View>
        <Text variant="title" role="heading" color={waiting ? 'muted' : 'text'}>
          {title}
        </Text>
      </Row>
      {children}
    </Card>
  );
};

export default StepCard;

const styles = StyleSheet.create({
  card: { padding: space.lg },
  number: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
