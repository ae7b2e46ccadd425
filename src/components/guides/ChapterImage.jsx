import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { colors, radii } from '@/theme';

/** Shows the downloaded file at `uri`, or nothing when that file is not a valid image. */
export function ChapterImage({ uri, altText }) {
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return null;
  return (
    <Image
      accessible
      role="img"
      aria-label={altText}
      source={{ uri }}
      resizeMode="contain"
      onError={() => setHasFailed(true)}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: {
    width: '100%',
    aspectRatio: 4 / 3,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
