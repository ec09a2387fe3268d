import { palette } from '@pharmacy-club/shared/palette';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { imageUrl } from '../api/address';
import { Gradient } from './Gradient';
import { Icon } from './Icon';

/** An image, or an icon on a gradient when there is none or it cannot be loaded. */
export function Picture({ url, icon, iconSize = 40, fit = 'cover', className = '' }) {
  const [failedUrl, setFailedUrl] = useState(null);
  const usable = Boolean(url) && url !== failedUrl;
  return (
    <Gradient
      aria-hidden
      colors={usable ? [palette.white, palette.white] : [palette.skyTint, palette.skyLight]}
      className={`items-center justify-center ${className}`}
    >
      {usable ? (
        <Image
          source={{ uri: imageUrl(url) }}
          accessibilityLabel=""
          contentFit={fit}
          recyclingKey={url}
          onError={() => setFailedUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={icon} size={iconSize} />
      )}
    </Gradient>
  );
}
