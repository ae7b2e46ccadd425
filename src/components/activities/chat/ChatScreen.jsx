import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { MediaRow } from '@/components/common/MediaRow';
import { ScreenContainer } from '@/components/common/ScreenContainer';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { colors, spacing } from '@/theme';
import { ActivityText } from '../ActivityText';
import { Avatar } from '../Avatar';
import { ChatEntry } from './ChatEntry';
import { TypingIndicator } from './TypingIndicator';

/** A thread of `turns`, each an array of entries, with `children` below it. */
export function ChatScreen({ contact, turns, isTyping, children, ...screenProps }) {
  const scrollViewRef = useRef(null);
  const threadOffsetRef = useRef(0);
  const turnOffsetsRef = useRef([]);
  const isMotionReduced = useReducedMotion();
  const isLargeText = useIsLargeText();

  // Scrolling to the end would skip unread messages when a turn is taller than the screen.
  function scrollToLatestTurn() {
    const turnOffset = turnOffsetsRef.current[turns.length - 1];
    if (turns.length === 1 || turnOffset === undefined) return;
    scrollViewRef.current?.scrollTo({
      y: threadOffsetRef.current + turnOffset,
      animated: !isMotionReduced,
    });
  }

  function handleThreadLayout({ nativeEvent }) {
    threadOffsetRef.current = nativeEvent.layout.y;
  }

  function handleTurnLayout(turnIndex, { nativeEvent }) {
    turnOffsetsRef.current[turnIndex] = nativeEvent.layout.y;
    scrollToLatestTurn();
  }

  return (
    <ScreenContainer ref={scrollViewRef} onContentSizeChange={scrollToLatestTurn} {...screenProps}>
      <Card
        onLayout={handleThreadLayout}
        style={[styles.thread, isLargeText && styles.fullWidthThread]}
      >
        <View style={styles.contact}>
          <MediaRow leading={<Avatar size={44} />}>
            <ActivityText isBold role="heading" focusKey={contact.name}>
              {contact.name}
            </ActivityText>
            <AppText variant="caption" color="textSecondary">
              {contact.detail}
            </AppText>
          </MediaRow>
        </View>
        {turns.map((entries, turnIndex) => (
          <View
            key={turnIndex}
            onLayout={(event) => handleTurnLayout(turnIndex, event)}
            style={styles.turn}
          >
            {entries.map((entry, entryIndex) => (
              <ChatEntry key={entryIndex} entry={entry} contactName={contact.name} />
            ))}
          </View>
        ))}
        {isTyping && <TypingIndicator />}
      </Card>
      {children}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  thread: { gap: spacing.small, padding: spacing.gap, backgroundColor: colors.background },
  fullWidthThread: { padding: 0, borderWidth: 0, borderRadius: 0 },
  contact: {
    marginBottom: spacing.tiny,
    paddingBottom: spacing.medium,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  turn: { gap: spacing.small },
});
