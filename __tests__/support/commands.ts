import { findCommand } from '../../src/commands/catalogue';
import { aSignedInWorld, carOf, carsOf } from './account';
import { S } from './world';

/** An owner at the controls of one car, who says yes unless given other answers. */
export function ownerOf(world, vin) {
  const questions = [];
  const answers = [];
  const begin = (id, values = {}) =>
    world.services.commands.getState().run({
      vehicle: carOf(world, vin),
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
    read: () => carsOf(world).refreshCar(vin),
    reading: () => carsOf(world).snapshots[vin][0].reading,
    log: () => world.services.database.commandLog.newest(vin, 100),
  };
}

/** Signed in, with the car read once and no request counted yet. */
export async function atTheControls(vin = S) {
  const world = await aSignedInWorld();
  const owner = ownerOf(world, vin);
  await owner.read();
  world.control.clearRequests();
  return { world, control: world.control, owner };
}

export const getQuestionTitles = owner =>
  owner.questions.map(({ title }) => title);
