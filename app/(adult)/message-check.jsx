import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/common/AppButton';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { ScreenContainer } from '@/components/common/ScreenContainer';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { MessageForm } from '@/components/messageCheck/MessageForm';
import { MessageResult } from '@/components/messageCheck/MessageResult';
import { ResultActions } from '@/components/messageCheck/ResultActions';
import { useMessageCheck } from '@/features/messageCheck/useMessageCheck';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { goBack } from '@/utils/navigation';

export default function MessageCheckScreen() {
  const { t } = useTranslation('messageCheck');
  const { form, result, resultActions, leavePrompt, readAloud, checkMessage } = useMessageCheck();
  // At large text a footer scrolls to the end of the page, so the buttons move into the content.
  const isLargeText = useIsLargeText();
  const header = (
    <ScreenHeader title={t('title')} onBack={() => goBack('/')} readAloud={readAloud} />
  );

  if (result) {
    const buttons = <ResultActions result={result} actions={resultActions} />;
    return (
      <ScreenContainer pageKey="result" header={header} footer={!isLargeText && buttons}>
        <MessageResult
          result={result}
          actions={resultActions}
          inlineButtons={isLargeText && buttons}
        />
      </ScreenContainer>
    );
  }

  const submitButton = <AppButton label={t('form.submit')} icon="search" onPress={checkMessage} />;
  return (
    <ScreenContainer
      pageKey="form"
      keyboardDismissMode="on-drag"
      header={header}
      footer={!isLargeText && submitButton}
    >
      <MessageForm form={form} inlineButtons={isLargeText && submitButton} />
      {leavePrompt && (
        <ConfirmDialog
          icon="message-square"
          title={t('leave.title')}
          text={t('leave.text')}
          confirmLabel={t('leave.confirm')}
          cancelLabel={t('leave.cancel')}
          {...leavePrompt}
        />
      )}
    </ScreenContainer>
  );
}
