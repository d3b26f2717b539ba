import { mapValues } from 'es-toolkit';

import type { Account, Schemas } from '@/api/types';
import type { SyncedRow } from '@/db/repositories/syncedRows';
import { ENTITY_TABLES, type EntityType } from '@/db/schema';

export interface StoredEntity {
  entityType: EntityType;
  version: number;
  record: SyncedRow;
  fieldTimestamps: Record<string, number>;
  chartEdit?: { changeId: string; authorName: string };
  revisions: Schemas['Revision'][];
}

type StoredRemoval = Omit<Schemas['RemovalRecord'], 'currentLibraryId'> & { version: number };
type Membership = { id: string; role: Schemas['BandRecord']['role']; account: Account };

const DEFAULT_BAND_FIELDS = { name: 'Tuesday Trio', inviteCode: 'K7QM2XWD' };
const JOIN_TIME = '2026-01-01T00:00:00Z';

/** The in-memory server's data. One version counter serves all libraries. */
export class SyncStore {
  readonly entityByKey = new Map<string, StoredEntity>();
  readonly removals: StoredRemoval[] = [];
  readonly codeByChangeId = new Map<string, Schemas['ChangeResult']['code']>();
  private memberships: Membership[] = [];
  private readonly bandFieldsById = new Map<string, Partial<typeof DEFAULT_BAND_FIELDS>>();
  private version = 0;

  constructor(private readonly onChange: () => void) {}

  /** Adds `account` to a band's library, or removes it if `role` is `null`. */
  setRole(account: Account, libraryId: string, role: 'leader' | 'member' | null) {
    this.memberships = this.memberships.filter(
      (membership) => membership.id !== libraryId || membership.account.id !== account.id,
    );
    if (role) this.memberships.push({ id: libraryId, role, account });
    this.onChange();
  }

  listLibraries(account: Account): Schemas['LibraryRole'][] {
    const bandLibraries = this.memberships
      .filter((membership) => membership.account.id === account.id)
      .map(({ id, role }) => ({ id, role }));
    return [{ id: account.libraryId, role: 'owner' }, ...bandLibraries];
  }

  updateBand(bandId: string, fields: Partial<typeof DEFAULT_BAND_FIELDS>) {
    this.bandFieldsById.set(bandId, { ...this.bandFieldsById.get(bandId), ...fields });
    this.onChange();
  }

  listBands(account: Account): Schemas['BandRecord'][] {
    return this.memberships
      .filter((membership) => membership.account.id === account.id)
      .map(({ id, role }) => {
        const { name, inviteCode } = { ...DEFAULT_BAND_FIELDS, ...this.bandFieldsById.get(id) };
        const members = this.listMembers(id);
        const leaderId = members.find((member) => member.role === 'leader')?.userId ?? '';
        return {
          id,
          name,
          role,
          leaderId,
          members,
          inviteCode: role === 'leader' ? inviteCode : null,
        };
      });
  }

  private listMembers(bandId: string): Schemas['BandMember'][] {
    return this.memberships
      .filter(({ id }) => id === bandId)
      .map(({ account, role }) => ({
        userId: account.id,
        displayName: account.displayName,
        role,
        joinedAt: JOIN_TIME,
      }));
  }

  findRole(account: Account, libraryId: string) {
    return this.listLibraries(account).find(({ id }) => id === libraryId)?.role;
  }

  findEntity(account: Account, entityType: EntityType, id: string) {
    return this.entityByKey.get(getEntityKey(account, entityType, id));
  }

  findReadableEntity(account: Account, entityType: EntityType, id: string) {
    const entity = this.findEntity(account, entityType, id);
    return entity && this.findRole(account, entity.record.libraryId) ? entity : undefined;
  }

  /** Also serves writes by the server itself, such as that of `remotePath`. */
  writeFields(account: Account, entity: StoredEntity, fields: object, timestamp = Date.now()) {
    for (const name of Object.keys(fields)) entity.fieldTimestamps[name] = timestamp;
    const updatedAt = Math.max(0, ...Object.values(entity.fieldTimestamps));
    entity.record = { ...entity.record, ...fields, updatedAt };
    entity.version = ++this.version;
    this.entityByKey.set(getEntityKey(account, entity.entityType, entity.record.id), entity);
    this.onChange();
  }

  /** Moves a song or setlist with its children, or purges them if `libraryId` is `null`. */
  moveEntity(id: string, libraryId: string | null) {
    for (const [key, entity] of this.entityByKey) {
      const { entityType, record } = entity;
      if (getOwnerId(entity) !== id) continue;
      const removal = { entityType, entityId: record.id, libraryId: record.libraryId };
      this.removals.push({ ...removal, version: ++this.version });
      if (libraryId === null) {
        this.entityByKey.delete(key);
      } else {
        entity.record = { ...record, libraryId, ...(entityType === 'song' && { folderId: null }) };
        entity.version = ++this.version;
      }
    }
    this.onChange();
  }
}

export function buildRecordSet(entities: StoredEntity[]): Schemas['RecordSet'] {
  const recordSet: Record<EntityType, object[]> = mapValues(ENTITY_TABLES, (_table, entityType) =>
    entities.filter((entity) => entity.entityType === entityType).map(({ record }) => record),
  );
  return recordSet as Schemas['RecordSet'];
}

export function isPersonalType(entityType: EntityType) {
  return ['songPreference', 'entryPreference', 'userSettings'].includes(entityType);
}

function getEntityKey(account: Account, entityType: EntityType, id: string) {
  return [entityType, id, isPersonalType(entityType) ? account.id : ''].join();
}

/** Returns the id of the song or setlist that `entity` is or belongs to. */
function getOwnerId({ entityType, record }: StoredEntity) {
  if (entityType === 'attachment') return record.songId;
  if (entityType === 'setlistEntry') return record.setlistId;
  return isPersonalType(entityType) ? null : record.id;
}
