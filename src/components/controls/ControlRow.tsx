import type { Row } from '../../commands/command';
import { triggerGarage } from '../../commands/garage';
import { TileGrid } from '../common';
import CommandControl from './CommandControl';
import CommandTile from './CommandTile';
import type { RowProps } from './control';
import GarageTile from './GarageTile';
import Schedules from './Schedules';
import Seats from './Seats';

const ControlRow = ({ row, ...props }: RowProps & { row: Row }) => {
  if ('list' in row) {
    return <Schedules {...props} list={row} />;
  }
  if ('seats' in row) {
    return <Seats {...props} {...row} />;
  }
  if ('id' in row) {
    return <CommandControl {...props} command={row} />;
  }
  return (
    <TileGrid columns={row.length}>
      {row.map(command => {
        const Tile = command === triggerGarage ? GarageTile : CommandTile;
        return <Tile key={command.id} {...props} command={command} />;
      })}
    </TileGrid>
  );
};

export default ControlRow;
