import { DEFAULT_SETTINGS } from '@/domain/settings';
import { createTeam } from '@/domain/teams/team';

import { createId } from '../createId';
import { type CollectionName, type Collections, getMainRecordName, getRecordKind } from './records';
import type { RawRecord, RecordReader, RecordWriter } from './recordStore';

/** later was written without knowledge of earlier, so its default values replace nothing. */
function mergeFields<Fields extends object>(
  earlier: Fields,
  later: Fields,
  defaults: Fields,
): Fields {
  const changes = Object.entries(later).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(defaults[key as keyof Fields]),
  );
  return { ...earlier, ...Object.fromEntries(changes) };
}

function mergeById<Item extends { id: string }>(items: Item[], defaults?: Item): Item[] {
  const itemsById = new Map<string, Item>();
  for (const item of items) {
    const earlier = itemsById.get(item.id);
    itemsById.set(item.id, earlier && defaults ? mergeFields(earlier, item, defaults) : item);
  }
  return [...itemsById.values()];
}

/**
 * A collection has one main record. While that is unreadable, changes go to a temporary record.
 * Reading merges temporary records and version 1's revisions in; the next write removes them.
 */
export function createCollectionStore(reader: RecordReader, { writeRecord }: RecordWriter) {
  /** The readable records, by record name. */
  const records = new Map<string, Partial<Collections>>();
  const temporarySuffix = createId();

  return {
    loadRecord(name: CollectionName, rawRecord: RawRecord): void {
      const value = reader.parseRecord(name, rawRecord);
      if (value) records.set(rawRecord.key, { [name]: value });
    },

    getCollections(): Collections {
      // Within a collection this orders revisions by number, and then temporary records by time.
      const values = [...records]
        .sort(([left], [right]) => left.length - right.length || (left < right ? -1 : 1))
        .map(([, record]) => record);
      return {
        teams: mergeById(
          values.flatMap((record) => record.teams ?? []),
          createTeam(''),
        ),
        players: mergeById(values.flatMap((record) => record.players ?? [])),
        formations: mergeById(values.flatMap((record) => record.formations ?? [])),
        settings: values
          .flatMap((record) => record.settings ?? [])
          .reduce(
            (earlier, later) => mergeFields(earlier, later, DEFAULT_SETTINGS),
            DEFAULT_SETTINGS,
          ),
      };
    },

    writeCollection<Name extends CollectionName>(name: Name, value: Collections[Name]): void {
      const mainName = getMainRecordName(name);
      const isOwnRecord = (recordName: string) => getRecordKind(recordName) === name;
      // The temporary record takes precedence over an unreadable one that is read later.
      const hasUnreadableRecord = [...reader.unreadableRecords.keys()].some(isOwnRecord);
      const targetName = hasUnreadableRecord ? `${name}:${temporarySuffix}` : mainName;
      const mergedNames = [...records.keys()].filter(
        (recordName) => isOwnRecord(recordName) && recordName !== targetName,
      );
      const fields = { [name]: value };
      // A merged record gets value too until its removal is stored, so that it reverts nothing.
      for (const recordName of [...mergedNames, targetName]) records.set(recordName, fields);
      for (const recordName of mergedNames) writeRecord(recordName, fields);
      writeRecord(targetName, fields, () => {
        for (const recordName of mergedNames) {
          if (recordName !== mainName)
            writeRecord(recordName, null, () => records.delete(recordName));
        }
      });
    },
  };
}
