import { Picture, Pressable } from '@shared/components';
import { useState } from 'react';
import { View } from 'react-native';

import { ProductPicture } from '../ProductPicture';

export function Gallery({ product }) {
  const [shown, setShown] = useState(0);
  const { imageUrls } = product;
  if (imageUrls.length < 2) {
    return <ProductPicture product={product} className={imageUrls.length ? 'h-48' : 'h-28'} />;
  }
  return (
    <View className="bg-white">
      <Picture url={imageUrls[shown]} icon="pill" fit="contain" className="h-48" />
      <View className="flex-row flex-wrap justify-center gap-2 p-2">
        {imageUrls.map((url, place) => (
          <Pressable
            key={place}
            role="button"
            aria-label={`Photo ${place + 1} of ${imageUrls.length}${place === shown ? ', shown' : ''}`}
            onPress={() => setShown(place)}
            className={`overflow-hidden rounded-lg border-2 active:opacity-70 ${place === shown ? 'border-sky-deep' : 'border-line'}`}
          >
            <Picture url={url} icon="pill" iconSize={20} fit="contain" className="h-11 w-11" />
          </Pressable>
        ))}
      </View>
    </View>
  );
}
