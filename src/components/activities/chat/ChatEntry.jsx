import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { MediaRow } from '@/components/common/MediaRow';
import { Mascot } from '@/components/illustrations/Mascot';
import { colors, radii, spacing, tones } from '@/theme';
import { ActivityText } from '../ActivityText';
import { useAgeGroup } from '../AgeGroupContext';
import { MessageBubble } from '../MessageBubble';
import { SpringInView } from '../SpringInView';

/** The player's own entries take screen-reader focus, because they replace the pressed choice. */
export function ChatEntry({ entry: { kind, text }, contactName }) {
  const { t } = useTranslation('activities');
  const { hasMascot } = useAgeGroup();

  if (kind === 'incoming') return <MessageBubble sender={contactName} text={text} />;
  if (kind === 'outgoing') {
    return <MessageBubble isOwn sender={t('chat.you')} text={text} focusKey={text} />;
  }
  if (kind === 'action') {
    return (
      <SpringInView style={[styles.box, styles.action]}>
        <ActivityText isBold color="info" focusKey={text}>
          {text}
        </ActivityText>
      </SpringInView>
    );
  }
  return (
    <SpringInView style={[styles.box, styles.note]}>
      <MediaRow
        leading={
          hasMascot ? (
            <Mascot size={48} expression="thinking" />
          ) : (
            <Icon name="eye" color="accent" />
          )
        }
      >
        <ActivityText color="accent">{text}</ActivityText>
      </MediaRow>
    </SpringInView>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
    borderRadius: radii.tile,
  },
  action: {
    alignSelf: 'flex-end',
    maxWidth: '100%',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.info,
  },
  note: { backgroundColor: tones.accent.fill },
});
