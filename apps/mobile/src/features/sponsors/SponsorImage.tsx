import { useState, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { useServices } from '@/adapters/services';
import { IconTile } from '@/components/IconTile';
import { usePalette } from '@/theme/theme';
import { cornerRadius } from '@/theme/tokens';

const IMAGE_SIZE = 44;

interface SponsorImageProps {
  path: string;
  /** Shows an icon and sends no request. */
  deferred: boolean;
}

/** Loads `path` from Lahor's server only, so that a sponsor learns nothing before a tap. */
export function SponsorImage({ path, deferred }: SponsorImageProps): ReactElement {
  const { apiUrl } = useServices();
  const palette = usePalette();
  const [hasFailed, setHasFailed] = useState(false);

  if (deferred || hasFailed || !path.startsWith('/')) {
    return <IconTile name="storefront-outline" size={IMAGE_SIZE} />;
  }
  return (
    <Image
      aria-hidden
      source={{ uri: apiUrl + path }}
      onError={() => setHasFailed(true)}
      style={[styles.image, { backgroundColor: palette.tonal }]}
    />
  );
}

const styles = StyleSheet.create({
  image: { width: IMAGE_SIZE, height: IMAGE_SIZE, borderRadius: cornerRadius.button },
});
