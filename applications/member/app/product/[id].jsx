export { ProductScreen as default } from '@features/search/detail/ProductScreen';
