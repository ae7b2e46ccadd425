import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { PillButton } from '@/components/common/PillButton';
import { TextField } from '@/components/common/TextField';
import { WrapRow } from '@/components/common/WrapRow';
import { spacing } from '@/theme';

export function MessageField({ form }) {
  const { t } = useTranslation('messageCheck');
  return (
    <View style={styles.field}>
      <WrapRow>
        <AppText variant="bodyBold" style={styles.label}>
          {t('form.label')}
        </AppText>
        {form.text !== '' && (
          <PillButton
            label={t('form.clear')}
            icon="x"
            labelColor="textPrimary"
            onPress={form.clearText}
          />
        )}
        {form.canUndoClear && (
          <PillButton
            label={t('form.undo')}
            icon="rotate-ccw"
            labelColor="textPrimary"
            onPress={form.undoClear}
          />
        )}
        <PillButton label={t('form.paste')} icon="clipboard" isTinted onPress={form.pasteText} />
      </WrapRow>
      {/* maxLength is not set, because it would cut a long paste without saying so. */}
      <TextField
        label={t('form.label')}
        isLabelHidden
        placeholder={t('form.placeholder')}
        value={form.text}
        error={form.error}
        onChangeText={form.changeText}
        multiline
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        importantForAutofill="no"
        spellCheck={false}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.small },
  label: { flexGrow: 1 },
  input: { minHeight: 200, maxHeight: 260, textAlignVertical: 'top' },
});
