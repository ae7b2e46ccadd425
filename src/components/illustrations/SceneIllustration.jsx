import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';
import { radii } from '@/theme';
import { SceneDrawing } from './scene/SceneDrawing';
import { SCENE_HEIGHT, SCENE_WIDTH } from './scene/sceneLayout';

// Memoised because a scene is about 200 native views, and `scene` is static content.
export const SceneIllustration = memo(function SceneIllustration({ scene }) {
  return (
    <View accessible role="img" aria-label={scene.description} style={styles.frame}>
      <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}>
        <SceneDrawing scene={scene} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: SCENE_WIDTH / SCENE_HEIGHT,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
});
