import { StyleSheet } from 'react-native';
import { FadeInView } from '@/components/common/FadeInView';
import { SceneIllustration } from '@/components/illustrations/SceneIllustration';
import { spacing } from '@/theme';

/** A page of a read or story: its `scene`, with `children` below. */
export function IllustratedPage({ scene, children }) {
  return (
    <FadeInView style={styles.page}>
      <SceneIllustration scene={scene} />
      {children}
    </FadeInView>
  );
}

const styles = StyleSheet.create({ page: { gap: spacing.gap } });
