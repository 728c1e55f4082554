import type { ReactNode } from 'react';
import Caption from './Caption';
import Stack from './Stack';
import { useSurface } from './useSurface';

interface Props {
  label?: string;
  note?: string;
  children: ReactNode;
}

/** Holds a control, or a few lines of text, among the tiles of a section. */
const Tile = ({ label, note, children }: Props) => (
  <Stack gap="xs" style={useSurface('tile')}>
    {!!label && <Caption title={label} notes={[note]} />}
    {children}
  </Stack>
);

export default Tile;
