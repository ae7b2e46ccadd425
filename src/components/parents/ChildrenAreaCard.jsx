import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/common/AppButton';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { MediaRow } from '@/components/common/MediaRow';
import { Mascot } from '@/components/illustrations/Mascot';
import { ChildSwitcher } from './ChildSwitcher';

export function ChildrenAreaCard({ profiles, selectedProfileId, onSelect, onOpen }) {
  const { t } = useTranslation('parents');
  return (
    <Card hasAccent>
      <MediaRow leading={<Mascot size={92} />}>
        <Heading>{t('area.title')}</Heading>
        <AppText variant="caption" color="textSecondary">
          {t('area.text')}
        </AppText>
      </MediaRow>
      {profiles.length > 0 && (
        <ChildSwitcher
          profiles={profiles}
          selectedProfileId={selectedProfileId}
          onSelect={onSelect}
        />
      )}
      <AppButton label={t('area.open')} onPress={onOpen} />
    </Card>
  );
}
