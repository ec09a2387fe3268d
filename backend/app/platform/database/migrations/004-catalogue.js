import { createIndex, createTable } from '../tables.js';

export async function up(db) {
  // `number` stands for a product where a long id would cost too much: in stock rows and cursors.
  await createTable(db, 'products', {
    number: 'serial primary key',
    id: 'text not null unique',
    sku: 'text not null unique',
    name: 'text not null',
    foldedName: "text not null default ''",
    category: "text not null default ''",
    description: "text not null default ''",
    barcode: "text not null default ''",
    activeIngredient: "text not null default ''",
    foldedIngredient: "text not null default ''",
    imageUrls: "text not null default '[]'",
    price: 'integer not null',
    requiresPrescription: 'integer not null default 0',
    active: 'integer not null default 1',
    revision: 'integer not null default 0',
  });
  await createIndex(db, 'products', ['revision', 'number']);

  // What an import is about to change. A null leaves the product's field as it is.
  await createTable(
    db,
    'stagedProducts',
    {
      importId: 'text',
      line: 'integer',
      stagedAt: 'integer not null',
      id: 'text not null',
      sku: 'text not null',
      name: 'text not null',
      foldedName: 'text not null',
      category: 'text',
      description: 'text',
      barcode: 'text',
      activeIngredient: 'text',
      foldedIngredient: 'text',
      imageUrls: 'text',
      price: 'integer not null',
      requiresPrescription: 'integer',
      active: 'integer',
    },
    { key: ['importId', 'line'] },
  );

  // A shelf is one unit's stock. `revision` grows with every change to it.
  await createTable(db, 'shelves', {
    number: 'serial primary key',
    unitId: 'text not null unique references units (id)',
    revision: 'integer not null default 0',
    importedRevision: 'integer not null default 0',
  });

  // An import writes its rows as a batch that nobody reads until it is published. Tills write
  // batch 0. Of a product's visible rows, the newest counts.
  await createTable(db, 'stockBatches', {
    number: 'serial primary key',
    startedAt: 'integer not null',
    state: "text not null check (state in ('writing', 'published', 'abandoned'))",
  });
  await createTable(
    db,
    'stock',
    {
      shelf: 'integer',
      product: 'integer',
      batch: 'integer',
      level: 'text not null',
      updatedAt: 'integer not null',
      revision: 'integer',
    },
    {
      key: ['shelf', 'product', 'batch'],
      checks: ["level = 'in_stock' or level = 'low' or level = 'out'"],
    },
  );
  await createIndex(db, 'stock', ['shelf', 'revision'], { where: 'revision is not null' });

  await createTable(
    db,
    'favourites',
    {
      memberId: 'text references members (id)',
      productId: 'text references products (id)',
      createdAt: 'integer not null',
    },
    { key: ['memberId', 'productId'] },
  );
}
