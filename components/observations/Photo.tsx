import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

import { usePlatform } from '@/contexts/ServicesContext';

interface PhotoProps extends Pick<
  ImageProps,
  'style' | 'contentFit' | 'accessibilityLabel' | 'allowDownscaling'
> {
  path: string;
}

export function Photo({ path, ...imageProps }: PhotoProps): ReactElement {
  const { files } = usePlatform();
  return (
    <Image
      source={{ uri: files.getUri(path) }}
      recyclingKey={path}
      // A disk cache would keep a copy after the photo is deleted.
      cachePolicy="memory"
      accessible={imageProps.accessibilityLabel !== undefined}
      {...imageProps}
    />
  );
}
