import { forAdmin, forMember } from '#backend/http/access';
import { idParams, pageAnswer, toPage } from '#backend/http/paging';
import { presentForAdmin } from './present.js';
import { listProducts } from './repository.js';
import { createProduct, requireProduct, updateProduct } from './save-product.js';
import {
  adminProductAnswer,
  atUnitQuery,
  newProduct,
  productChanges,
  productDetailAnswer,
  productListQuery,
} from './schemas.js';
import { showProductDetail } from './show-products.js';

export function catalogueRoutes(api, club) {
  api.get(
    '/products/:id',
    forMember({
      summary: 'One product, with its stock at every active unit',
      params: idParams,
      querystring: atUnitQuery,
      response: { 200: productDetailAnswer },
    }),
    ({ params, query, member }) =>
      showProductDetail(club, params.id, query.unitId || member.homeUnitId),
  );

  api.get(
    '/admin/products',
    forAdmin({
      summary: 'Search the products, deactivated ones too, by name, ingredient, SKU or barcode',
      querystring: productListQuery,
      response: { 200: pageAnswer(adminProductAnswer) },
    }),
    async ({ query }) => {
      const rows = await listProducts(club.db.read, query);
      return toPage(rows, query.limit, ({ number }) => number, presentForAdmin);
    },
  );

  api.get(
    '/admin/products/:id',
    forAdmin({ summary: 'One product', params: idParams, response: { 200: adminProductAnswer } }),
    async ({ params }) => presentForAdmin(await requireProduct(club.db.read, params.id)),
  );

  api.post(
    '/admin/products',
    forAdmin({ summary: 'Add a product', body: newProduct, response: { 201: adminProductAnswer } }),
    async ({ body }, reply) => {
      const product = await createProduct(club, body);
      return reply.code(201).send(presentForAdmin(product));
    },
  );

  api.patch(
    '/admin/products/:id',
    forAdmin({
      summary: 'Change a product. `active: false` takes it out of search.',
      params: idParams,
      body: productChanges,
      response: { 200: adminProductAnswer },
    }),
    async ({ params, body }) => presentForAdmin(await updateProduct(club, params.id, body)),
  );
}
