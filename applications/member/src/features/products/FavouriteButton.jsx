import { formatProductText } from './product-name';
import { IconButton } from '@shared/components';
import { displayToast } from '@shared/utils/toast';

import { useIsFavourite, useSetFavourite } from './favourite-queries';

export function FavouriteButton({ product, tone = 'blue', className }) {
  const saved = useIsFavourite(product.id);
  const setFavourite = useSetFavourite();
  const name = formatProductText(product.name);

  function toggle() {
    if (saved) {
      displayToast('Tap to undo.', {
        tone: 'blue',
        title: 'Removed from favourites',
        onPress: () => setFavourite({ product, wanted: true }),
      });
    }
    setFavourite({ product, wanted: !saved });
  }

  return (
    <IconButton
      icon={saved ? 'bookmark' : 'bookmark-outline'}
      label={saved ? `Remove ${name} from favourites` : `Add ${name} to favourites`}
      tone={tone}
      size={26}
      className={className}
      onPress={toggle}
    />
  );
}
