// Applies a successful family request to the model, and checks the visits that it moved or copied.
import type { Family } from '@/models/records';

import type { Exchange } from './FaultyDevice';
import type { ModelRecords } from './RecordModel';
import { getOtherMember, type Member, pullFromBeginning, type Simulation } from './simulation';

/** One string per active visit of `scopeId` and its records, without the ids that a copy changes. */
function describeVisits(records: ModelRecords, scopeId: string): string[] {
  const entries = Object.entries(records);
  const describeVisit = (visitId: string) =>
    entries
      .filter(([key, record]) => key === visitId || record.visitId === visitId)
      .map(([, record]) => ({ ...record, scopeId: undefined, visitId: undefined }))
      .map((content) => JSON.stringify(content, Object.keys(content).sort()))
      .sort()
      .join('\n');
  return entries
    .filter(([, record]) => record.scopeId === scopeId && record.deleted === false)
    .map(([visitId]) => describeVisit(visitId))
    .sort();
}

/** Returns the content that the member may copy. */
function endMembership({ model }: Simulation, member: Member): string[] {
  const familyId = model.familyIdsByUserId.get(member.id)!;
  const content = describeVisits(model.getReadableRecords(member.id), familyId);
  model.endMembership(member.id);
  member.inviteCode = undefined;
  return content;
}

function containsRecords(description: string, expectedDescription: string): boolean {
  return expectedDescription.split('\n').every((record) => description.includes(record));
}

/**
 * The server chooses the ids of copies, so the model takes them from a pull. Each expected visit
 * is either new or merged into an earlier copy.
 */
async function addCopies({ model }: Simulation, member: Member, expectedContent: string[]) {
  const pulledEntries = Object.entries(model.convertPull(await pullFromBeginning(member)));
  const copies = Object.fromEntries(pulledEntries.filter(([key]) => !model.records[key]));
  const newContent = describeVisits(copies, `user:${member.id}`);
  expect(newContent).toEqual(expectedContent.filter((expected) => newContent.includes(expected)));
  Object.assign(model.records, copies);

  const personalContent = describeVisits(model.records, `user:${member.id}`);
  const missingContent = expectedContent.filter(
    (expected) => !personalContent.some((description) => containsRecords(description, expected)),
  );
  expect(missingContent).toEqual([]);
}

/** The server chooses which of several copies moves, so the model takes that from a pull. */
async function moveVisits({ model }: Simulation, member: Member, familyId: string) {
  const visits = (await pullFromBeginning(member)).scopes.flatMap((scope) => scope.visits);
  const familyOriginIds = visits
    .filter((visit) => visit.scopeId === familyId)
    .map((visit) => visit.originId ?? visit.id);
  for (const visit of visits) {
    const record = model.records[visit.id];
    if (record?.scopeId === `user:${member.id}` && !record.deleted) {
      expect(familyOriginIds).toContain(visit.originId ?? visit.id);
      record.scopeId = visit.scopeId;
    }
  }
}

export async function applyFamilyRequest(
  simulation: Simulation,
  member: Member,
  { route, requestBody, responseBody }: Exchange,
) {
  const { familyIdsByUserId } = simulation.model;
  const otherMember = getOtherMember(simulation, member);
  const { shouldMoveVisits, shouldCopyVisits } = JSON.parse(requestBody ?? '{}');

  if (route === 'POST /family' || route === 'POST /family/join') {
    const family: Family = JSON.parse(responseBody);
    familyIdsByUserId.set(member.id, family.id);
    member.inviteCode = family.inviteCode;
    if (shouldMoveVisits) {
      await moveVisits(simulation, member, family.id);
    }
  } else if (route === 'POST /family/leave') {
    const content = endMembership(simulation, member);
    await addCopies(simulation, member, shouldCopyVisits ? content : []);
  } else if (route === 'POST /family/snapshots/{id}/resolve') {
    const content = member.snapshots.shift()!;
    await addCopies(simulation, member, shouldCopyVisits ? content : []);
  } else if (route === 'DELETE /family/members/{id}') {
    otherMember.snapshots.push(endMembership(simulation, otherMember));
    member.inviteCode = (await pullFromBeginning(member)).family?.inviteCode;
  } else if (route === 'DELETE /family') {
    if (familyIdsByUserId.get(otherMember.id) === familyIdsByUserId.get(member.id)) {
      otherMember.snapshots.push(endMembership(simulation, otherMember));
    }
    member.snapshots.push(endMembership(simulation, member));
  }
}
