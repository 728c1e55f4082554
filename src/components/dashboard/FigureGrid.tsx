import { StatTile, TileGrid, type Figure } from '../common';

interface Props {
  figures: Figure[];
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
