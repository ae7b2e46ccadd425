import { useAnnouncement } from '@/hooks/useAnnouncement';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { MediaRow } from './MediaRow';

/** A tinted message, with any actions as children. `isAnnounced` reads it to screen readers. */
export function Notice({
  icon = 'info',
  tone = 'info',
  title,
  text,
  isAnnounced = false,
  children,
}) {
  useAnnouncement(isAnnounced && [title, text].filter(Boolean).join('. '));
  return (
    <Card tone={tone}>
      <MediaRow
        leading={<Icon name={icon} size={24} color={tone} />}
        align={title ? 'flex-start' : 'center'}
      >
        {title && <AppText variant="bodyBold">{title}</AppText>}
        {text && <AppText color={title ? 'textSecondary' : 'textPrimary'}>{text}</AppText>}
      </MediaRow>
      {children}
    </Card>
  );
}
