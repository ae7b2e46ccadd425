import { VideoView } from 'expo-video';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '@/components/common/AppPressable';
import { Icon } from '@/components/common/Icon';
import { SCENE_HEIGHT, SCENE_WIDTH } from '@/components/illustrations/scene/sceneLayout';
import { colors, minHeights, radii } from '@/theme';

// Fullscreen would cover the safeguarding bar and the captions.
const FULLSCREEN_OPTIONS = { enable: false };

export function VideoSurface({ player, isPlaying, onPress }) {
  const { t } = useTranslation('video');
  return (
    <View style={styles.frame}>
      <VideoView
        player={player}
        nativeControls={false}
        fullscreenOptions={FULLSCREEN_OPTIONS}
        allowsVideoFrameAnalysis={false}
        // Android's default surface ignores the frame's rounded corners.
        surfaceType="textureView"
        contentFit="cover"
        style={styles.video}
      />
      <AppPressable
        aria-label={t(isPlaying ? 'pauseVideo' : 'playVideo')}
        onPress={onPress}
        style={styles.overlay}
      >
        {!isPlaying && (
          <View style={styles.playBadge}>
            <Icon name="play" size={26} />
          </View>
        )}
      </AppPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: SCENE_WIDTH / SCENE_HEIGHT,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  video: { width: '100%', height: '100%' },
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  playBadge: {
    width: minHeights.button,
    height: minHeights.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.backdrop,
  },
});
