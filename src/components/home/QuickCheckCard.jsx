import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Chevron } from '@/components/common/Chevron';
import { MediaRow } from '@/components/common/MediaRow';
import { ObjectIllustration } from '@/components/illustrations/ObjectIllustration';

/** Invites the user to take the check or, with `draftPosition` (`{ number, total }`), to finish it. */
export function QuickCheckCard({ draftPosition, onPress }) {
  const { t } = useTranslation('quickCheck');
  return (
    <Card onPress={onPress}>
      <MediaRow leading={<ObjectIllustration name="checklist" size={60} />} trailing={<Chevron />}>
        <AppText variant="bodyBold">
          {draftPosition ? t('home.resumeTitle') : t('home.startTitle')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {draftPosition ? t('position', draftPosition) : t('home.startText')}
        </AppText>
      </MediaRow>
    </Card>
  );
}
