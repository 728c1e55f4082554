import { StyleSheet } from 'react-native';
import type { Requirement } from '../../analysis/battery/batteryFigures';
import { space } from '../../theme';
import { ProgressBar, Stack, Text, Tile } from '../common';

const RequirementList = ({ requirements }: { requirements: Requirement[] }) => (
  <Stack>
    {requirements.map(({ label, hint, progress, progressText }) => (
      <Tile key={label}>
        <ProgressBar label={label} share={progress} valueText={progressText} />
        <Text variant="label" style={styles.hint}>
          {hint}
        </Text>
      </Tile>
    ))}
  </Stack>
);

export default RequirementList;

const styles = StyleSheet.create({
  hint: { marginTop: space.xs },
});
