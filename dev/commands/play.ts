import { parseArgs } from 'node:util';
import { z } from 'zod';
import {
  callersPath,
  readInput,
  runCommand,
  validateArguments,
} from './command';
import { writeExportFiles } from './exportFiles';
import { figuresOf } from './figures';
import { playLog } from './playLog';

const USAGE =
  'Usage: npm run -s play -- FILE --kind drive|charge [--source poll|stream] [--from ROW] [--export DIR]';

const ARGUMENTS = z.object({
  files: z.tuple([z.string('Name one log file.')], 'Name one log file.'),
  kind: z.enum(['drive', 'charge'], '--kind must be drive or charge.'),
  source: z
    .enum(['poll', 'stream'], '--source must be poll or stream.')
    .default('poll'),
  from: z
    .string()
    .regex(/^0*[1-9]\d*$/, '--from must be a row number, counted from 1.')
    .transform(Number)
    .default(1),
  export: z.string().min(1, '--export must name a directory.').optional(),
});

runCommand(async () => {
  const text = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { kind: text, source: text, from: text, export: text },
  });
  const options = validateArguments(
    ARGUMENTS,
    { ...values, files: positionals },
    USAGE,
  );
  const { world, recording } = await playLog(
    readInput(options.files[0]).toString(),
    options,
  );
  if (options.export) {
    await writeExportFiles(
      world.services,
      recording.id,
      callersPath(options.export),
    );
  }
  return figuresOf(recording);
});
