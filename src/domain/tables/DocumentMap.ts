import { excludeTombstone } from '../documents/collections';
import type { SyncFields } from '../documents/fields';

/**
 * Documents by id. The map is mutable, so that an edit costs the same at any size. Documents are
 * immutable, and `list` and both `toMap` methods return the same object until the map changes.
 */
export class DocumentMap<T extends SyncFields> {
  private readonly documents = new Map<string, T>();
  private cachedList: readonly T[] | null = null;
  private cachedMap: ReadonlyMap<string, T> | null = null;
  private cachedMapIncludingTombstones: ReadonlyMap<string, T> | null = null;

  get(id: string | null): T | undefined {
    return excludeTombstone(this.getIncludingTombstone(id));
  }

  getIncludingTombstone(id: string | null): T | undefined {
    return id === null ? undefined : this.documents.get(id);
  }

  list(): readonly T[] {
    this.cachedList ??= this.listIncludingTombstones().filter(
      (document) => document.deleted_at === null,
    );
    return this.cachedList;
  }

  listIncludingTombstones(): T[] {
    return [...this.documents.values()];
  }

  toMap(): ReadonlyMap<string, T> {
    this.cachedMap ??= new Map(this.list().map((document) => [document.id, document]));
    return this.cachedMap;
  }

  toMapIncludingTombstones(): ReadonlyMap<string, T> {
    this.cachedMapIncludingTombstones ??= new Map(this.documents);
    return this.cachedMapIncludingTombstones;
  }

  put(document: T): void {
    this.documents.set(document.id, document);
    this.clearCaches();
  }

  remove(id: string): void {
    this.documents.delete(id);
    this.clearCaches();
  }

  private clearCaches(): void {
    this.cachedList = null;
    this.cachedMap = null;
    this.cachedMapIncludingTombstones = null;
  }
}
