import { compact, omit, pick, pickBy, uniq } from 'es-toolkit';

import type { Account, Schemas } from '@/api/types';

import { RECORD_SCHEMAS } from './recordSchemas';
import { buildRecordSet, isPersonalType, type StoredEntity, type SyncStore } from './syncStore';

type Change = Schemas['Change'];
type ResultCode = Schemas['ChangeResult']['code'];

const CHART_FIELDS = ['body', 'originalKey', 'notation'];
const STATUS_BY_CODE: Record<ResultCode, number> = {
  applied: 200,
  superseded: 200,
  chart_superseded: 200,
  forbidden: 403,
  not_found: 404,
  invalid: 422,
  folder_cycle: 422,
};

/** One account's POST /sync. */
export class PushHandler {
  constructor(
    private readonly store: SyncStore,
    private readonly account: Account,
  ) {}

  pushChanges(changes: Change[]): Schemas['PushResponse'] {
    const { store, account } = this;
    const entities: (StoredEntity | undefined)[] = [];
    const results = changes.map((change) => {
      const { changeId, entityType, entityId } = change;
      const earlierCode = store.codeByChangeId.get(changeId);
      const code = earlierCode ?? this.processChange(change);
      store.codeByChangeId.set(changeId, code);
      if (earlierCode || code !== 'applied') {
        entities.push(store.findReadableEntity(account, entityType, entityId));
      }
      return { changeId, code, status: STATUS_BY_CODE[code] };
    });
    return { results, records: buildRecordSet(uniq(compact(entities))) };
  }

  private processChange(change: Change): ResultCode {
    const { entityType, entityId, fields } = change;
    const { fieldsValidator } = RECORD_SCHEMAS[entityType];
    const entity =
      this.store.findEntity(this.account, entityType, entityId) ?? this.createEntity(change);
    if (!entity) return 'not_found';
    if (!this.isWriteAllowed(entity, change)) return 'forbidden';
    if (!fieldsValidator.safeParse(fields).success) return 'invalid';
    if (this.isFolderInPath(entityId, fields.parentId)) return 'folder_cycle';
    return this.mergeChange(entity, change);
  }

  private createEntity({ entityType, entityId, libraryId, fields }: Change): StoredEntity | null {
    const { store, account } = this;
    const { defaults, requiredFields } = RECORD_SCHEMAS[entityType];
    const isPurged = store.removals.some(
      (removal) => removal.entityType === entityType && removal.entityId === entityId,
    );
    const song = store.findReadableEntity(account, 'song', String(fields.songId));
    const setlist = store.findReadableEntity(account, 'setlist', String(fields.setlistId));
    if (isPurged || requiredFields.some((name) => !(name in fields))) return null;
    if ((fields.songId && !song) || (fields.setlistId && !setlist)) return null;

    const parentLibraryId = (setlist ?? song)?.record.libraryId;
    const record = {
      ...defaults,
      ...(entityType === 'song' && { createdBy: account.id, bodyUpdatedAt: 0 }),
      id: entityId,
      libraryId: isPersonalType(entityType) ? account.libraryId : (parentLibraryId ?? libraryId),
      updatedAt: 0,
    };
    return { entityType, record, version: 0, fieldTimestamps: {}, revisions: [] };
  }

  private isWriteAllowed({ entityType, record }: StoredEntity, { fields }: Change): boolean {
    const role = this.store.findRole(this.account, record.libraryId);
    if (role !== 'member') return role !== undefined;
    if (entityType === 'song' && 'deletedAt' in fields) return record.createdBy === this.account.id;
    return entityType !== 'setlist' && entityType !== 'setlistEntry';
  }

  private isFolderInPath(folderId: string, parentId: unknown): boolean {
    const parent = this.store.findEntity(this.account, 'folder', String(parentId));
    if (!parent) return false;
    return parentId === folderId || this.isFolderInPath(folderId, parent.record.parentId);
  }

  private mergeChange(entity: StoredEntity, change: Change): ResultCode {
    const timestamp = Math.min(change.updatedAt, Date.now());
    const fields = omit(change.fields, CHART_FIELDS);
    const winningFields = pickBy(
      fields,
      (_value, name) => timestamp >= (entity.fieldTimestamps[name] ?? 0),
    );
    const winningCount = Object.keys(winningFields).length;
    if (winningCount > 0) this.store.writeFields(this.account, entity, winningFields, timestamp);

    const hasChart = CHART_FIELDS.some((name) => name in change.fields);
    if (hasChart && !this.mergeChart(entity, change, timestamp)) return 'chart_superseded';
    return winningCount === Object.keys(fields).length ? 'applied' : 'superseded';
  }

  private mergeChart(entity: StoredEntity, change: Change, timestamp: number): boolean {
    const { record, revisions, chartEdit } = entity;
    const storedTimestamp = entity.fieldTimestamps.body ?? 0;
    const isConflict = change.baseBodyUpdatedAt !== record.bodyUpdatedAt;
    const chart = pick({ ...record, ...change.fields }, CHART_FIELDS);
    const addRevision = (source: object, authorName: string | null, editedAt: number) => {
      const { body, originalKey, notation } = source as Schemas['SongRecord'];
      const reason = isConflict ? 'conflict' : 'replaced';
      const id = revisions.length + 1;
      revisions.push({ id, body, originalKey, notation, reason, authorName, editedAt });
    };

    if (isConflict && timestamp < storedTimestamp) {
      addRevision(chart, this.account.displayName, timestamp);
      return false;
    }
    if (record.body && CHART_FIELDS.some((name) => chart[name] !== record[name])) {
      addRevision(record, chartEdit?.authorName ?? null, storedTimestamp);
      if (isConflict) record.overwrittenChangeId = chartEdit?.changeId;
    }
    record.bodyUpdatedAt = change.updatedAt;
    entity.chartEdit = { changeId: change.changeId, authorName: this.account.displayName };
    this.store.writeFields(this.account, entity, chart, Math.max(timestamp, storedTimestamp));
    return true;
  }
}
