import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { WrapRow } from '@/components/common/WrapRow';

export function AnswerPrivacyNote() {
  const { t } = useTranslation('quickCheck');
  return (
    <WrapRow style={styles.note}>
      <Icon name="lock" size={15} color="textSecondary" />
      <AppText variant="caption" color="textSecondary">
        {t('privacyNote')}
      </AppText>
    </WrapRow>
  );
}

const styles = StyleSheet.create({ note: { maxWidth: '100%' } });
