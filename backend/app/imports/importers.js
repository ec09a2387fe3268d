import { productsImporter } from '#backend/catalogue/importer';
import { stockImporter } from '#backend/stock/importer';
import { unitsImporter } from '#backend/units/importer';

/** Every kind of file that can be imported, by the name that the command and the back-office use. */
export const importers = { units: unitsImporter, products: productsImporter, stock: stockImporter };
