import { StyleSheet } from 'react-native';
import { Card } from '@/components/common/Card';
import { MediaRow } from '@/components/common/MediaRow';
import { WrapRow } from '@/components/common/WrapRow';
import { Mascot } from '@/components/illustrations/Mascot';
import { ObjectIllustration } from '@/components/illustrations/ObjectIllustration';
import { FeedbackCard } from '@/components/practice/FeedbackCard';
import { spacing } from '@/theme';
import { ActivityText } from './ActivityText';
import { useAgeGroup } from './AgeGroupContext';
import { SpringInView } from './SpringInView';

const MASCOT_EXPRESSIONS = {
  accent: 'calm',
  info: 'thinking',
  success: 'happy',
  warning: 'surprised',
};

/** A prompt or the response to a move: Flick's speech bubble for ages 6 to 10, a card from 11. */
export function ActivityFeedback({ feedback: { icon, tone, title, quote, text, illustration } }) {
  const { hasMascot } = useAgeGroup();
  if (!hasMascot)
    return <FeedbackCard icon={icon} tone={tone} title={title} quote={quote} text={text} />;

  const mascot = (
    <SpringInView key={text} initialScale={0.6}>
      <Mascot size={72} expression={MASCOT_EXPRESSIONS[tone]} />
    </SpringInView>
  );
  return (
    <MediaRow leading={mascot} align="flex-start">
      <Card tone={tone} style={styles.bubble}>
        <WrapRow>
          {illustration && <ObjectIllustration name={illustration} size={32} />}
          <ActivityText isBold color={tone}>
            {title}
          </ActivityText>
        </WrapRow>
        {quote && <ActivityText color={tone}>{`“${quote}”`}</ActivityText>}
        <ActivityText>{text}</ActivityText>
      </Card>
    </MediaRow>
  );
}

const styles = StyleSheet.create({
  bubble: { gap: 0, paddingVertical: spacing.medium, borderTopLeftRadius: spacing.tiny },
});
