// The device's copy of everything that the server has sent to one user.
import { z } from 'zod';

import type { PullResponse, ScopeChanges } from '@/lib/api/generated/types.gen';
import { createRecordSet, type RecordSet, type User } from '@/models/records';
import { getPersonalScopeId } from '@/models/scopes';

import type { JsonStorage } from './JsonStorage';
import { getUserKeys, parseScopeId, type UserKeys } from './keys';
import { addRecordSet } from './recordLists';
import { ScopeReplica } from './ScopeReplica';

export interface Profile extends Omit<PullResponse, 'scopes'> {
  lastSyncedAt: string | null;
}

const storedProfileSchema = z.object({ user: z.object({ id: z.string() }) });

/** A pull that was followed to its last page. */
export interface CompletedPull {
  profile: Profile;
  /** The pages, in order, of each scope that the user may read. */
  pagesByScopeId: Map<string, ScopeChanges[]>;
}

export class Replica {
  profile: Profile;

  private readonly keys: UserKeys;
  private readonly scopes = new Map<string, ScopeReplica>();

  constructor(
    private readonly storage: JsonStorage,
    user: User,
  ) {
    this.keys = getUserKeys(user.id);
    this.profile = { user, family: null, pendingSnapshots: [], lastSyncedAt: null };
  }

  async loadFromStorage(): Promise<void> {
    const profile = await this.storage.readValue<Profile>(this.keys.profile, storedProfileSchema);
    this.profile = profile ?? this.profile;
    const scopeKeys = await this.storage.listKeys(this.keys.scopePrefix);
    for (const scopeId of new Set(scopeKeys.map((key) => parseScopeId(this.keys, key)))) {
      await this.createScope(scopeId).loadRecords();
    }
  }

  getCursors(): Record<string, string> {
    const scopes = [...this.scopes.values()];
    return Object.fromEntries(
      scopes.flatMap(({ scopeId, cursor }) => (cursor === null ? [] : [[scopeId, cursor]])),
    );
  }

  /** Returns a new set of all scopes' records. Where scopes share an id, the family's wins. */
  copyRecords(): RecordSet {
    const records = createRecordSet();
    for (const scope of this.listScopesFamilyFirst().reverse()) {
      addRecordSet(records, scope.records);
    }
    return records;
  }

  /** A crash or a storage error between any two writes repeats work and loses none. */
  async savePull({ profile, pagesByScopeId }: CompletedPull): Promise<void> {
    // Removals come first, so that a former family's records leave a device whose storage is full.
    for (const scope of [...this.scopes.values()]) {
      if (!pagesByScopeId.has(scope.scopeId)) {
        await this.removeScope(scope);
      } else if (scope.cursor === null) {
        await scope.removeStoredCursor();
      }
    }

    pagesByScopeId.forEach((pages, scopeId) => {
      const current = this.scopes.get(scopeId);
      const scope = current?.cursor ? current : this.createScope(scopeId);
      pages.forEach((page) => scope.applyPage(page));
    });
    this.profile = profile;

    // A moved visit is stored in the family's scope before it is removed from the personal one.
    for (const scope of this.listScopesFamilyFirst()) {
      await scope.saveRecords();
    }
    for (const scope of this.scopes.values()) {
      await scope.saveCursor();
    }
    await this.storage.writeValue(this.keys.profile, profile);
  }

  async removeFromStorage(): Promise<void> {
    for (const scope of [...this.scopes.values()]) {
      await this.removeScope(scope);
    }
    await this.storage.removeKeys([this.keys.profile]);
  }

  private createScope(scopeId: string): ScopeReplica {
    const scope = new ScopeReplica(this.storage, this.keys, scopeId);
    this.scopes.set(scopeId, scope);
    return scope;
  }

  private async removeScope(scope: ScopeReplica): Promise<void> {
    await scope.removeFromStorage();
    this.scopes.delete(scope.scopeId);
  }

  private listScopesFamilyFirst(): ScopeReplica[] {
    const personalScopeId = getPersonalScopeId(this.profile.user);
    const scopes = [...this.scopes.values()];
    return [
      ...scopes.filter((scope) => scope.scopeId !== personalScopeId),
      ...scopes.filter((scope) => scope.scopeId === personalScopeId),
    ];
  }
}
