// Generates schedules: lists of steps, each one command on one device with at most one fault.
import * as fc from 'fast-check';

import type { Mutation } from '@/models/mutations';

const DEVICE_COUNT = 3;

const COMMAND_WEIGHTS = {
  saveWrites: 20,
  changeMembership: 10,
  reconnectDevice: 8,
  disconnectDevice: 3,
  repeatPush: 3,
  resolveRejection: 3,
  restartApp: 1,
  corruptStorage: 2,
  revokeToken: 1,
  signOut: 1,
};

export const MUTATION_WEIGHTS: Record<Mutation['type'], number> = {
  'visit.create': 1,
  'visit.update': 5,
  'visit.move': 2,
  'visit.delete': 2,
  'visit.restore': 2,
  'journalEntry.create': 3,
  'journalEntry.update': 3,
  'journalEntry.delete': 1,
  'label.create': 2,
  'label.update': 1,
  'label.delete': 1,
  'favourite.create': 2,
  'favourite.delete': 2,
  'reminder.create': 2,
  'reminder.update': 2,
};

export const NETWORK_FAULTS = ['offline', 'losingReplies', 'htmlPortal', 'jsonPortal'] as const;

/** Under `failedFlush` a write reports an error and persists all the same, as it can on iOS. */
const STORAGE_FAULTS = ['crash', 'fullStorage', 'failedFlush'] as const;

export interface Fault {
  type: (typeof NETWORK_FAULTS | typeof STORAGE_FAULTS)[number] | 'duplicatePush' | 'none';
  /** The index, within the step, of the request or the storage write at which the fault occurs. */
  index: number;
}

export interface Write {
  type: Mutation['type'];
  /** Selects the record and the fields. */
  selector: number;
}

export interface Step {
  deviceIndex: number;
  command: keyof typeof COMMAND_WEIGHTS;
  /** Selects among the options that the command has in the device's current state. */
  selector: number;
  /** The answer to the command's question: move, copy or retry. */
  isAccepted: boolean;
  writes: Write[];
  fault: Fault;
}

export const NO_FAULT: Fault = { type: 'none', index: 0 };

/** Returns undefined if `items` is empty. */
export function selectItem<Item>(items: readonly Item[], selector: number): Item | undefined {
  return items[selector % items.length];
}

function buildKeyArbitrary<Key extends string>(weights: Record<Key, number>) {
  const keys = Object.keys(weights) as Key[];
  return fc.oneof(...keys.map((key) => ({ arbitrary: fc.constant(key), weight: weights[key] })));
}

function buildFaultArbitrary(types: readonly Fault['type'][], maxIndex: number) {
  return fc.record({ type: fc.constantFrom(...types), index: fc.nat(maxIndex) });
}

const faultArbitrary = fc.oneof(
  { weight: 9, arbitrary: fc.constant(NO_FAULT) },
  { weight: 4, arbitrary: buildFaultArbitrary(NETWORK_FAULTS, 2) },
  { weight: 2, arbitrary: buildFaultArbitrary(['losingReplies', 'duplicatePush'], 0) },
  { weight: 4, arbitrary: buildFaultArbitrary(STORAGE_FAULTS, 9) },
  { weight: 2, arbitrary: buildFaultArbitrary(['crash'], 14) },
  // Storing or removing two whole scopes takes about 135 writes.
  { weight: 1, arbitrary: buildFaultArbitrary(STORAGE_FAULTS, 140) },
);

const writeArbitrary = fc.record({
  type: buildKeyArbitrary(MUTATION_WEIGHTS),
  selector: fc.nat(999),
});

const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  command: buildKeyArbitrary(COMMAND_WEIGHTS),
  selector: fc.nat(999),
  isAccepted: fc.constantFrom(true, true, false),
  writes: fc.array(writeArbitrary, { minLength: 1, maxLength: 4 }),
  fault: faultArbitrary,
});

export const scheduleArbitrary = fc.noBias(fc.array(stepArbitrary, { maxLength: 50, size: 'max' }));
