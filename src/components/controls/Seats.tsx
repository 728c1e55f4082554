import { useState } from 'react';
import type { Command, SeatPlan } from '../../commands/command';
import { TileGrid } from '../common';
import CommandControl from './CommandControl';
import type { RowProps } from './control';
import SeatTile from './SeatTile';

/** The cabin from above, each seat with its level, over the levels of the chosen one. */
const Seats = ({ seats, ...row }: RowProps & SeatPlan) => {
  const [picked, setPicked] = useState<Command>();
  const all = seats.flat();
  const chosen = all.find(seat => seat === picked) ?? all[0];

  return (
    <>
      {seats.map((bench, index) => (
        <TileGrid key={index} columns={bench.length}>
          {bench.map(seat => (
            <SeatTile
              key={seat.id}
              {...row}
              command={seat}
              chosen={seat === chosen}
              onChoose={() => setPicked(seat)}
            />
          ))}
        </TileGrid>
      ))}
      {chosen && <CommandControl {...row} command={chosen} />}
    </>
  );
};

export default Seats;
