import type { FigureKey } from '../../analysis/figures';
import type { OpenRecording } from '../../analysis/openRecording';
import { StatTile, TileGrid } from '../common';
import { useFigures } from './useFigures';

interface Props extends OpenRecording {
  keys: FigureKey[];
}

const FigureGrid = ({ keys, recording, stats }: Props) => {
  const figure = useFigures(stats, recording.vin);
  return (
    <TileGrid>
      {keys.map(key => (
        <StatTile key={key} {...figure(key)} />
      ))}
    </TileGrid>
  );
};

export default FigureGrid;
