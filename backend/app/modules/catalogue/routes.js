import { createRoute, editRoute } from '#modules/admin-writes';
import { recordAdded, recordChanged } from '#modules/change-log';
import { forAdmin } from '#platform/http/access';
import { idParams } from '#platform/http/paging';
import { presentForAdmin } from './present.js';
import { createProduct, getProduct, updateProduct } from './save-product.js';
import { adminProductResponse, newProduct, productChanges } from './schemas.js';

export function catalogueRoutes(api, club) {
  api.get(
    '/admin/products/:id',
    forAdmin({
      roles: ['owner', 'marketing'],
      summary: 'One product',
      params: idParams,
      response: { 200: adminProductResponse },
    }),
    async ({ params }) => presentForAdmin(await getProduct(club, params.id)),
  );

  api.post(
    '/admin/products',
    createRoute(
      club,
      {
        roles: ['owner', 'marketing'],
        summary: 'Add a product',
        change: recordAdded('products', 'product'),
        body: newProduct,
        response: adminProductResponse,
      },
      async (joined, { body }) => presentForAdmin(await createProduct(joined, body)),
    ),
  );

  api.patch(
    '/admin/products/:id',
    editRoute(
      club,
      {
        roles: ['owner', 'marketing'],
        summary: 'Change a product. `active: false` takes it out of search.',
        change: recordChanged('products', 'product'),
        params: idParams,
        body: productChanges,
        response: adminProductResponse,
      },
      {
        read: async (joined, { params }) => presentForAdmin(await getProduct(joined, params.id)),
        save: async (joined, { params, body }) =>
          presentForAdmin(await updateProduct(joined, params.id, body)),
      },
    ),
  );
}
