import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, type Hue } from '../../theme';
import type { IconName } from '../../types/icon';
import Avatar from './Avatar';
import Button, { type Action } from './Button';
import Card from './Card';
import Stack from './Stack';
import Text from './Text';

interface Props {
  icon: IconName;
  hue?: Hue;
  /** What happened. */
  title: string;
  /** What to do next. */
  message?: string;
  action?: Action;
  children?: ReactNode;
}

const StateCard = ({ icon, hue, title, message, action, children }: Props) => (
  <Card style={styles.card}>
    <Stack style={styles.centered}>
      <Avatar icon={icon} hue={hue} size={56} />
      <Text variant="title" role="heading" center style={styles.title}>
        {title}
      </Text>
      {!!message && (
        <Text color="muted" center>
          {message}
        </Text>
      )}
      {action && <Button size="small" {...action} />}
    </Stack>
    {children}
  </Card>
);

export default StateCard;

const styles = StyleSheet.create({
  card: { padding: space.xl, paddingVertical: space.xxl },
  centered: { alignItems: 'center' },
  title: { marginTop: space.xs },
});
