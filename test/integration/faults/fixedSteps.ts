// The steps that are not generated.
import { NO_FAULT, type Step, type Write } from './schedules';

const DEFAULT_STEP: Step = {
  deviceIndex: 0,
  command: 'reconnectDevice',
  selector: 0,
  isAccepted: true,
  writes: [
    { type: 'visit.create', selector: 0 },
    { type: 'journalEntry.create', selector: 0 },
    { type: 'reminder.create', selector: 0 },
  ],
  fault: NO_FAULT,
};

/** Ruth creates a family and moves her visit. Daniel joins it and keeps his visit personal. */
export const SETUP_STEPS: Step[] = [
  { ...DEFAULT_STEP, command: 'saveWrites' },
  { ...DEFAULT_STEP, command: 'changeMembership' },
  { ...DEFAULT_STEP, command: 'saveWrites', deviceIndex: 1 },
  { ...DEFAULT_STEP, command: 'changeMembership', deviceIndex: 1, isAccepted: false },
  { ...DEFAULT_STEP, deviceIndex: 2 },
];

const INVALID_WRITE: Write = { type: 'visit.update', selector: 6 };

/** Reaches the events that a short run of generated schedules can miss. */
export const RARE_EVENT_SCHEDULE: Step[] = [
  // A crash before each write of a sync that stores two rejections, then a discard and a retry.
  { ...DEFAULT_STEP, command: 'disconnectDevice' },
  { ...DEFAULT_STEP, command: 'saveWrites', writes: [INVALID_WRITE, INVALID_WRITE] },
  ...[0, 1, 2, 3, 4].map((index): Step => ({ ...DEFAULT_STEP, fault: { type: 'crash', index } })),
  DEFAULT_STEP,
  { ...DEFAULT_STEP, command: 'resolveRejection', isAccepted: false },
  { ...DEFAULT_STEP, command: 'resolveRejection' },
  // Daniel signs in on Ruth's device, and moves his visit.
  { ...DEFAULT_STEP, command: 'signOut' },
  { ...DEFAULT_STEP, selector: 3 },
  DEFAULT_STEP,
  { ...DEFAULT_STEP, command: 'saveWrites', writes: [{ type: 'visit.move', selector: 0 }] },
];
