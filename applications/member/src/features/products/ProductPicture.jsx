import { Picture } from '@shared/components';

import { PackIllustration } from './pack/PackIllustration';

export function ProductPicture({ product: { name, category, imageUrls }, className }) {
  if (imageUrls.length === 0)
    return <PackIllustration name={name} category={category} className={className} />;
  return <Picture url={imageUrls[0]} icon="pill" fit="contain" className={className} />;
}
