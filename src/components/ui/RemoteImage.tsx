import { Image, type ImageProps } from 'expo-image';

import { resolveApiUrl } from '@/services/api-url';
import { durations, mergeClasses } from '@/theme';

interface RemoteImageProps extends Omit<ImageProps, 'source'> {
  /** A media URL from the API, or an absolute URI such as a picked file's. */
  url: string;
}

/** A cached image that fades in over a muted fill. */
export function RemoteImage({ url, className, contentFit = 'cover', alt = '', ...props }: RemoteImageProps) {
  // The query holds a short-lived signature, which would otherwise invalidate the cache.
  const [cacheKey] = url.split('?');
  return (
    <Image
      source={{ uri: resolveApiUrl(url), cacheKey }}
      recyclingKey={cacheKey}
      transition={durations.fast}
      contentFit={contentFit}
      accessibilityLabel={alt}
      accessible={alt !== ''}
      className={mergeClasses(contentFit === 'cover' && 'bg-surface-muted', className)}
      {...props}
    />
  );
}
