export async function up(db) {
  // Before there were roles, every administrator could do everything.
  await db.schema
    .alterTable('admins')
    .addColumn('role', 'text', (column) => column.notNull().defaultTo('owner'))
    .execute();
}
