import { Picture } from '@shared/components';

import { DrawnPack } from './pack/DrawnPack';

export function ProductPicture({ product: { name, category, imageUrls }, className }) {
  if (imageUrls.length === 0)
    return <DrawnPack name={name} category={category} className={className} />;
  return <Picture url={imageUrls[0]} icon="pill" fit="contain" className={className} />;
}
