// Runs one schedule with new accounts, ends all faults, and checks the final state.
import { signIn, signOut } from '@/store/authActions';

import { runCommand } from './commands';
import { countEvent } from './coverage';
import type { FaultyDevice } from './FaultyDevice';
import { SETUP_STEPS } from './fixedSteps';
import * as invariants from './invariants';
import { NO_FAULT, type Step } from './schedules';
import {
  createSimulation,
  getSignedInMember,
  pullFromBeginning,
  type Simulation,
} from './simulation';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
/** By device index: one clock is right, one is ahead and one is behind. */
const CLOCK_OFFSETS_MS = [0, 10 * YEAR_MS, -40 * YEAR_MS];

/** A screen shows an error that has a `code`. Any other error is a defect. */
function rethrowUnexpectedError(error: unknown) {
  if (!(error instanceof Error && 'code' in error)) {
    throw error;
  }
}

async function runOperation(
  simulation: Simulation,
  device: FaultyDevice,
  operation: () => Promise<unknown>,
  fault = NO_FAULT,
) {
  const clockOffsetMs = CLOCK_OFFSETS_MS[simulation.devices.indexOf(device)]!;
  jest.setSystemTime(jest.getRealSystemTime() + clockOffsetMs);
  await device.runWithFault(fault, operation);

  for (const exchange of device.exchanges.splice(0)) {
    await invariants.checkExchange(simulation, exchange);
  }
  expect(device.device.store.getState().loadStatus).not.toBe('failed');
  if (device.isSignedIn) {
    invariants.checkPrivacy(simulation, device);
  }
}

function runStep(simulation: Simulation, step: Step) {
  const device = simulation.devices[step.deviceIndex]!;
  const operation = () => runCommand(device, step, simulation).catch(rethrowUnexpectedError);
  return runOperation(simulation, device, operation, step.fault);
}

/** The first sync can find the token revoked, and then needs a sign-in and a second one. */
async function sendOutbox(device: FaultyDevice) {
  device.network = 'online';
  if (device.isSignedIn) {
    await device.runWithFault(NO_FAULT, () => device.syncNow().catch(rethrowUnexpectedError));
  }
  if (!device.isSignedIn) {
    await signIn(device.device, device.credentials);
    await device.syncNow();
  }
}

async function checkConvergence(simulation: Simulation) {
  for (const device of simulation.devices) {
    await runOperation(simulation, device, () => sendOutbox(device));
  }
  for (const device of simulation.devices) {
    await runOperation(simulation, device, () => device.syncNow());
    const pull = await pullFromBeginning(getSignedInMember(simulation, device));
    invariants.checkDeviceEqualsPull(device, pull);
    invariants.checkRejections(simulation, device);
    await device.restartApp();
    invariants.checkDeviceEqualsPull(device, pull);
    invariants.checkRejections(simulation, device);
  }
}

/** A member's pending and refused writes wait on a device while the other member uses it. */
async function checkPreviousUsers(simulation: Simulation) {
  for (const { device, member, result } of simulation.savedWrites.values()) {
    if (result?.status !== 'applied' && getSignedInMember(simulation, device) !== member) {
      await runOperation(simulation, device, async () => {
        await signOut(device.device, device.session);
        await signIn(device.device, member.credentials);
        await device.syncNow();
      });
      invariants.checkRejections(simulation, device);
    }
  }
}

export async function runSchedule(apiUrl: string, steps: Step[]) {
  const simulation = await createSimulation(apiUrl);
  for (const device of simulation.devices) {
    await runOperation(simulation, device, () => signIn(device.device, device.credentials));
  }
  for (const step of [...SETUP_STEPS, ...steps]) {
    await runStep(simulation, step);
  }

  await checkConvergence(simulation);
  await checkPreviousUsers(simulation);
  invariants.checkWritesDelivered(simulation);
  for (const member of simulation.members) {
    invariants.checkServerEqualsModel(simulation, await pullFromBeginning(member));
  }
  countEvent('completedSchedule');
}
