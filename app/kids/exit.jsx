import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '@/components/common/AppButton';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { IconTile } from '@/components/common/IconTile';
import { ScreenContainer } from '@/components/common/ScreenContainer';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { TextField } from '@/components/common/TextField';
import { LockoutCountdown } from '@/components/kids/LockoutCountdown';
import { useGrownUpCheck } from '@/features/kids/useGrownUpCheck';
import { spacing } from '@/theme';
import { goBack } from '@/utils/navigation';

export default function GrownUpCheckScreen() {
  const { t } = useTranslation('kids');
  const {
    audience: context,
    factors,
    answerText,
    error,
    lockout,
    changeAnswer,
    submitAnswer,
  } = useGrownUpCheck();

  return (
    <ScreenContainer
      header={<ScreenHeader title={t('exit.header', { context })} onBack={() => goBack('/kids')} />}
    >
      <View style={styles.introduction}>
        <IconTile icon="lock" tone="accent" size={72} />
        <Heading variant="title" align="center">
          {t('exit.title')}
        </Heading>
        <AppText color="textSecondary" align="center">
          {t('exit.text', { context })}
        </AppText>
      </View>
      {lockout && <LockoutCountdown {...lockout} />}
      <Card>
        <AppText variant="display" align="center" color={lockout ? 'textSecondary' : 'textPrimary'}>
          {t('exit.question', factors)}
        </AppText>
        <TextField
          label={t('exit.fieldLabel', factors)}
          isLabelHidden
          value={answerText}
          error={error && t(`exit.errors.${error}`)}
          editable={!lockout}
          inputMode="numeric"
          onChangeText={changeAnswer}
          onSubmitEditing={submitAnswer}
          style={styles.answer}
        />
        <AppButton
          label={t('exit.submit', { context })}
          disabled={Boolean(lockout)}
          onPress={submitAnswer}
        />
      </Card>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.medium },
  answer: { textAlign: 'center' },
});
