import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { spacing } from '@/theme';
import { MessageBubble } from '../MessageBubble';

export function StoryThread({ messages }) {
  return (
    <Card style={styles.thread}>
      {messages.map((message, index) => (
        <Fragment key={index}>
          {message.sender !== messages[index - 1]?.sender && (
            <AppText
              aria-hidden
              variant="label"
              color="textSecondary"
              align={message.isOwn ? 'right' : 'left'}
            >
              {message.sender}
            </AppText>
          )}
          <MessageBubble {...message} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ thread: { gap: spacing.small, padding: spacing.medium } });
