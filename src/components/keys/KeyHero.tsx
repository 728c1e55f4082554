import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Avatar, Dot, Icon, Row, Stack, Text } from '../common';

interface Props {
  paired: boolean;
  title: string;
  message?: string;
}

const KeyHero = ({ paired, title, message }: Props) => {
  const hue = paired ? 'green' : 'grey';
  const dots = [1, 2].map(key => <Dot key={key} hue={hue} hollow={!paired} />);
  return (
    <Stack style={styles.hero}>
      <Row aria-hidden style={styles.picture}>
        <Avatar icon="mobile-screen" hue="green" size={56} />
        {dots}
        <Icon name="key" size={20} color={hue} />
        {dots}
        <Avatar icon="car" hue={hue} size={56} />
      </Row>
      <Text variant="heading" role="heading" aria-live="polite" center>
        {title}
      </Text>
      {!!message && (
        <Text color="muted" center>
          {message}
        </Text>
      )}
    </Stack>
  );
};

export default KeyHero;

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingHorizontal: space.lg },
  picture: { paddingVertical: space.sm },
});
