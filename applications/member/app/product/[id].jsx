export { ProductScreen as default } from '@features/products/detail/ProductScreen';
