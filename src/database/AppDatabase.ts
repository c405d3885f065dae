import { Database, type DatabaseAdapter, Model, Q } from '@nozbe/watermelondb';
import { sanitizedRaw } from '@nozbe/watermelondb/RawRecord';
import { group } from 'd3-array';

import type { DateRange, LocalDate } from '../domain/dates/localDate';
import { prepareSave, type RowChange } from './changes';
import { decodeRow, type Table, type TableLayout } from './table';
import { ALL_TABLES } from './tables';

interface DatedRow {
  date: LocalDate;
}

function createModelClass({ name }: TableLayout) {
  return class TableModel extends Model {
    static override table = name;
  };
}

/** Reads and writes plain records on WatermelonDB. */
export class AppDatabase {
  private readonly database: Database;

  constructor(adapter: DatabaseAdapter) {
    this.database = new Database({ adapter, modelClasses: ALL_TABLES.map(createModelClass) });
  }

  async getRow<Row>(table: Table<Row>, id: string): Promise<Row | null> {
    const [row] = await this.queryRows(table, [Q.where('id', id)]);
    return row ?? null;
  }

  /** Returns the rows of `range`, or of all dates, in date order. */
  getRows<Row extends DatedRow>(table: Table<Row>, range?: DateRange): Promise<Row[]> {
    const conditions = range
      ? [Q.where('date', Q.gte(range.firstDate)), Q.where('date', Q.lte(range.lastDate))]
      : [];
    return this.queryRows(table, [...conditions, Q.sortBy('date')]);
  }

  /**
   * For the query modules of this directory. A raw fetch skips the model cache, which keeps the
   * changes of a failed transaction.
   */
  async queryRows<Row>(table: Table<Row>, clauses: Q.Clause[]): Promise<Row[]> {
    const raws = await this.database.get(table.name).query(clauses).unsafeFetchRaw();
    return raws.map((raw: Record<string, unknown>) => decodeRow(table, raw));
  }

  queryIds(table: TableLayout, clauses: Q.Clause[]): Promise<string[]> {
    return this.database.get(table.name).query(clauses).fetchIds();
  }

  /**
   * Applies the result of `getChanges` in one transaction. No other write runs between the reads in
   * `getChanges` and the commit.
   */
  writeChanges(getChanges: () => RowChange[] | Promise<RowChange[]>): Promise<void> {
    return this.database.write(async () => {
      const changes = await getChanges();
      if (changes.length === 0) {
        return;
      }
      const storedModels = await this.fetchModels(changes);
      const preparedModels = changes.flatMap(
        change =>
          this.prepareModel(change, storedModels.get(`${change.tableName}/${change.id}`)) ?? [],
      );
      await this.database.batch(preparedModels);
    });
  }

  saveRow<Row extends object>(table: Table<Row>, row: NoInfer<Row>): Promise<void> {
    return this.writeChanges(() => [prepareSave(table, row)]);
  }

  /** Key-value storage outside the tables, which `deleteAllRows` leaves in place. */
  get keyValueStore(): Database['localStorage'] {
    return this.database.localStorage;
  }

  /** Calls `listener` once after each transaction. Returns a function that unsubscribes. */
  subscribeToChanges(listener: () => void): () => void {
    return this.database.experimentalSubscribe(
      ALL_TABLES.map(table => table.name),
      listener,
    );
  }

  private async fetchModels(changes: readonly RowChange[]): Promise<Map<string, Model>> {
    const queries = [...group(changes, change => change.tableName)].map(
      ([tableName, tableChanges]) =>
        this.database
          .get(tableName)
          .query(Q.where('id', Q.oneOf(tableChanges.map(change => change.id))))
          .fetch(),
    );
    const models = (await Promise.all(queries)).flat();
    return new Map(models.map(model => [`${model.table}/${model.id}`, model]));
  }

  private prepareModel(
    { tableName, raw }: RowChange,
    storedModel: Model | undefined,
  ): Model | undefined {
    const collection = this.database.get(tableName);
    if (raw === null) {
      return storedModel?.prepareDestroyPermanently();
    }
    if (!storedModel) {
      return collection.prepareCreateFromDirtyRaw(raw);
    }
    return storedModel.prepareUpdate(model => {
      model._raw = sanitizedRaw(raw, collection.schema);
    });
  }
}
