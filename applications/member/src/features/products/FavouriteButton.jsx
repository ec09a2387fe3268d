import { IconButton } from '@shared/components';

import { useIsFavourite, useSetFavourite } from './favourite-queries';
import { formatProductText } from './product-name';

export function FavouriteButton({ product, tone = 'blue', className }) {
  const saved = useIsFavourite(product.id);
  const setFavourite = useSetFavourite();
  const name = formatProductText(product.name);
  return (
    <IconButton
      icon={saved ? 'bookmark' : 'bookmark-outline'}
      label={saved ? `Remove ${name} from favourites` : `Add ${name} to favourites`}
      tone={tone}
      size={26}
      className={className}
      onPress={() => setFavourite({ product, wanted: !saved })}
    />
  );
}
