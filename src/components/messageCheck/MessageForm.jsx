import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Heading } from '@/components/common/Heading';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { MediaRow } from '@/components/common/MediaRow';
import { ObjectIllustration } from '@/components/illustrations/ObjectIllustration';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { MessageField } from './MessageField';

const NOTES = [
  { id: 'privacy', icon: 'lock', tone: 'success' },
  { id: 'language', icon: 'globe', tone: 'info' },
];

/** Draws the result of `useMessageForm`. `inlineButtons` follow the field. */
export function MessageForm({ form, inlineButtons }) {
  const { t } = useTranslation('messageCheck');
  const isLargeText = useIsLargeText();

  return (
    <>
      <MediaRow trailing={!isLargeText && <ObjectIllustration name="magnifier" size={80} />}>
        <Heading focusKey="form">{t('form.title')}</Heading>
        <AppText color="textSecondary">{t('form.text')}</AppText>
      </MediaRow>
      <MessageField form={form} />
      {inlineButtons}
      <ListGroup>
        {NOTES.map(({ id, ...tile }) => (
          <ListRow
            key={id}
            {...tile}
            title={t(`form.${id}.title`)}
            subtitle={t(`form.${id}.text`)}
          />
        ))}
      </ListGroup>
    </>
  );
}
