import { parseArgs } from 'node:util';
import { z } from 'zod';
import type { ImportQuestions } from '../../src/files/import/types';
import { unattended } from '../../src/utils/job';
import { sum } from '../../src/utils/numbers';
import { isVin } from '../../src/utils/vin';
import { isTimeZone } from '../../src/utils/zoneSearch';
import { CARS } from '../car/profiles';
import { createWorld } from '../world';
import { runCommand, validateArguments } from './command';
import { openDiskFile } from './diskFile';
import { figuresOf } from './figures';

const USAGE =
  'Usage: npm run -s import -- FILE... [--zone ZONE] [--date-order dmy|mdy] [--vin VIN]';

const ARGUMENTS = z.object({
  paths: z.array(z.string()).min(1, 'Name at least one file.'),
  zone: z
    .string()
    .refine(isTimeZone, {
      error: ({ input }) =>
        `--zone must be an IANA time zone such as Europe/Berlin, not "${input}".`,
    })
    .optional(),
  dateOrder: z
    .enum(['dmy', 'mdy'], '--date-order must be dmy or mdy.')
    .optional(),
  vin: z
    .string()
    .toUpperCase()
    .refine(isVin, '--vin must be a VIN of 17 characters.')
    .default(CARS.s.vin),
});

type Arguments = z.infer<typeof ARGUMENTS>;

function parseArguments(): Arguments {
  const text = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { zone: text, 'date-order': text, vin: text },
  });
  return validateArguments(
    ARGUMENTS,
    { ...values, dateOrder: values['date-order'], paths: positionals },
    USAGE,
  );
}

function checkAnswers(questions: ImportQuestions, answers: Arguments) {
  if (questions.dateOrder && !answers.dateOrder) {
    throw new Error(
      `Day and month are ambiguous in dates such as "${questions.dateOrder.example}". Pass --date-order dmy or --date-order mdy.`,
    );
  }
  if (questions.zone && !answers.zone) {
    throw new Error(
      'The timestamps are local and the file states no time zone. Pass --zone, such as --zone Europe/Berlin.',
    );
  }
}

runCommand(async () => {
  const options = parseArguments();
  const { zone = 'UTC', dateOrder, vin } = options;
  const files = options.paths.map(openDiskFile);
  const { importer, database } = (await createWorld()).services;

  const inspection = await importer.inspect(files, unattended);
  checkAnswers(inspection.questions, options);
  const { preview, save } = await importer.prepare(
    inspection,
    { zone, dateOrder, vin },
    unattended,
  );
  await save(unattended);

  const recordings = (await database.recordings.list()).reverse();
  return {
    format: preview.format,
    rowsRead: preview.rowCount,
    rowsSkipped: sum(preview.skipped.map(({ rowCount }) => rowCount)),
    skipped: preview.skipped,
    hasEstimatedTimes: preview.hasEstimatedTimes,
    recordings: recordings.map(recording => ({
      kind: recording.kind,
      vin: recording.vin,
      startedAt: new Date(recording.startedAt).toISOString(),
      ...figuresOf(recording),
    })),
  };
});
