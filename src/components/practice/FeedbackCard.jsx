import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { MediaRow } from '@/components/common/MediaRow';

/** The response to an answer. `quote` repeats the words of the sample that it is about. */
export function FeedbackCard({ icon, tone, title, quote, text }) {
  return (
    <Card tone={tone}>
      <MediaRow align="flex-start" leading={<IconTile icon={icon} tone={tone} />}>
        <AppText variant="bodyBold">{title}</AppText>
        {quote && <AppText color={tone}>{`“${quote}”`}</AppText>}
        <AppText color="textSecondary">{text}</AppText>
      </MediaRow>
    </Card>
  );
}
