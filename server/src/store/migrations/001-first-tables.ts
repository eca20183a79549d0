import type { ColumnDefinitionBuilder, CreateTableBuilder, Kysely, Migration } from 'kysely';

type Column = ColumnDefinitionBuilder;
const required = (column: Column): Column => column.notNull();
const key = (column: Column): Column => column.notNull().primaryKey();
const ownedBy =
  (table: string) =>
  (column: Column): Column =>
    column.notNull().references(`${table}.id`).onDelete('cascade');

export const firstTables: Migration = {
  async up({ schema }: Kysely<unknown>): Promise<void> {
    await schema
      .createTable('timers')
      .addColumn('id', 'text', key)
      .addColumn('email', 'text', (column) => column.notNull().unique())
      .addColumn('password_hash', 'text', required)
      .execute();

    await schema
      .createTable('tokens')
      .addColumn('hash', 'text', key)
      .addColumn('timer_id', 'text', ownedBy('timers'))
      .addColumn('expires_at', 'text', required)
      .execute();
    await schema.createIndex('tokens_by_timer').on('tokens').column('timer_id').execute();

    await schema
      .createTable('meets')
      .addColumn('id', 'text', key)
      .addColumn('owner_id', 'text', (column) => column.notNull().references('timers.id'))
      .addColumn('version', 'bigint', required)
      .addColumn('published', 'integer', required)
      .addColumn('progress', 'text', required)
      .addColumn('name', 'text', required)
      .addColumn('level', 'text', required)
      .addColumn('venue', 'text', required)
      .addColumn('lat', 'double precision', required)
      .addColumn('lng', 'double precision', required)
      .addColumn('time_zone', 'text', required)
      .addColumn('start_date', 'text', required)
      .addColumn('end_date', 'text', required)
      .execute();
    await schema.createIndex('meets_by_owner').on('meets').column('owner_id').execute();
    await schema.createIndex('meets_by_start').on('meets').columns(['start_date', 'id']).execute();

    const itemTable = (name: string): CreateTableBuilder<string, string> =>
      schema
        .createTable(name)
        .addColumn('kind', 'text', required)
        .addColumn('id', 'text', required)
        .addColumn('meet_id', 'text', ownedBy('meets'))
        .addColumn('event_id', 'text')
        .addColumn('version', 'bigint', required)
        .addColumn('data', 'text');

    await itemTable('items').addPrimaryKeyConstraint('items_key', ['kind', 'id']).execute();
    await schema.createIndex('items_by_meet').on('items').column('meet_id').execute();

    await itemTable('changes')
      .addColumn('at', 'text', required)
      .addColumn('previous', 'text')
      .addColumn('new_status', 'text')
      .execute();
    await schema.createIndex('changes_by_meet').on('changes').columns(['meet_id', 'version']).execute();
    await schema.createIndex('changes_by_event').on('changes').columns(['event_id', 'version']).execute();

    await schema
      .createTable('search_terms')
      .addColumn('kind', 'text', required)
      .addColumn('term', 'text', required)
      .addColumn('day', 'text', required)
      .addColumn('meet_id', 'text', ownedBy('meets'))
      .addColumn('id', 'text', required)
      .addColumn('words', 'text', required)
      // It holds the words too, so that a search reads nothing but this index.
      .addPrimaryKeyConstraint('search_terms_key', ['kind', 'term', 'day', 'meet_id', 'id', 'words'])
      .execute();
    await schema.createIndex('search_terms_by_item').on('search_terms').columns(['meet_id', 'id']).execute();
  },
};
