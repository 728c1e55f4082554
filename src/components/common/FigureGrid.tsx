import type { ComponentProps } from 'react';
import StatTile from './StatTile';
import TileGrid from './TileGrid';

interface Props {
  figures: ComponentProps<typeof StatTile>[];
  columns?: number;
}

const FigureGrid = ({ figures, columns }: Props) => (
  <TileGrid columns={columns}>
    {figures.map(figure => (
      <StatTile key={figure.label} {...figure} />
    ))}
  </TileGrid>
);

export default FigureGrid;
