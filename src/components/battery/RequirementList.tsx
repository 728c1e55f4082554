import type { Requirement } from '../../analysis/battery/batteryFigures';
import { ProgressBar, Stack, Text, Tile } from '../common';

const RequirementList = ({ requirements }: { requirements: Requirement[] }) => (
  <Stack>
    {requirements.map(({ label, hint, progress, progressText }) => (
      <Tile key={label}>
        <ProgressBar label={label} share={progress} valueText={progressText} />
        <Text variant="label">{hint}</Text>
      </Tile>
    ))}
  </Stack>
);

export default RequirementList;
