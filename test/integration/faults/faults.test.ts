import * as fc from 'fast-check';

import { setUpFakeClock } from '../setUpFakeClock';
import { setUpServer } from '../setUpServer';
import { eventCounts, listMissingEvents } from './coverage';
import { RARE_EVENT_SCHEDULE } from './fixedSteps';
import { runSchedule } from './runSchedule';
import { scheduleArbitrary } from './schedules';

const SEED = Number(process.env.FAULT_SEED ?? 1);
const SCHEDULE_COUNT = Number(process.env.FAULT_SCHEDULE_COUNT ?? 40);
const TIMEOUT_MS = SCHEDULE_COUNT * 30_000;

const server = setUpServer();
setUpFakeClock();

it(
  'applies or lists every saved write, and converges, under any schedule of faults',
  async () => {
    const property = fc.property(scheduleArbitrary, (steps) => runSchedule(server.url, steps));

    await fc.assert(property, {
      seed: SEED,
      examples: [[RARE_EVENT_SCHEDULE]],
      numRuns: SCHEDULE_COUNT + 1,
      endOnFailure: !process.env.FAULT_SHRINK,
    });

    if (process.env.FAULT_SCHEDULE_COUNT) {
      console.table(Object.fromEntries([...eventCounts].sort()));
    }
    expect(listMissingEvents()).toEqual([]);
  },
  TIMEOUT_MS,
);
