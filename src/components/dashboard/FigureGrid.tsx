import { StatTile, TileGrid, type Figure } from '../common';

const FigureGrid = ({ figures }: { figures: Figure[] }) => (
  <TileGrid>
    {figures.map(figure => (
      <StatTile key={figure.label} {...figure} />
    ))}
  </TileGrid>
);

export default FigureGrid;
