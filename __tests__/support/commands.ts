import { findCommand } from '../../src/commands/catalogue';
import { aWorld, S } from './world';

/** An owner at the controls of one car, who says yes unless given other answers. */
export function ownerOf(world, vin) {
  const questions = [];
  const answers = [];
  const begin = (id, values = {}) =>
    world.services.commands.getState().run({
      vehicle: world.services.cars
        .getState()
        .vehicles.find(car => car.vin === vin),
      command: findCommand(id),
      values,
      async ask(question) {
        questions.push(question);
        return answers.shift() ?? true;
      },
    });
  return {
    questions,
    answers,
    begin,
    send: (id, values = {}) => world.clock.until(begin(id, values)),
    read: () => world.services.cars.getState().refreshCar(vin),
    reading: () => world.services.cars.getState().snapshots[vin][0].reading,
    log: () => world.services.database.commandLog.newest(vin, 100),
  };
}

/** Signed in, with the car read once and no request counted yet. */
export async function atTheControls(vin = S) {
  const world = await aWorld();
  await world.signIn();
  const owner = ownerOf(world, vin);
  await owner.read();
  world.control.clearRequests();
  return { world, control: world.control, owner };
}
