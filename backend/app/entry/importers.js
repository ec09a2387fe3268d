import { productsImporter } from '#modules/catalogue';
import { stockImporter } from '#modules/stock';
import { unitsImporter } from '#workflows/close-unit';
import { membersImporter } from '#workflows/import-members';

/** Every kind of file that can be imported, by the name that the command and the back-office use. */
export const importers = {
  units: unitsImporter,
  products: productsImporter,
  stock: stockImporter,
  members: membersImporter,
};
