import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/common/AppButton';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { ScreenContainer } from '@/components/common/ScreenContainer';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { MessageForm } from '@/components/messageCheck/MessageForm';
import { MessageResult } from '@/components/messageCheck/MessageResult';
import { ResultActions } from '@/components/messageCheck/ResultActions';
import { useMessageCheck } from '@/features/messageCheck/useMessageCheck';
import { goBack } from '@/utils/navigation';

export default function MessageCheckScreen() {
  const { t } = useTranslation('messageCheck');
  const { form, result, resultActions, leavePrompt, readAloud, checkMessage } = useMessageCheck();
  const header = (
    <ScreenHeader title={t('title')} onBack={() => goBack('/')} readAloud={readAloud} />
  );

  if (result) {
    return (
      <ScreenContainer
        pageKey="result"
        header={header}
        footer={<ResultActions result={result} actions={resultActions} />}
      >
        <MessageResult result={result} actions={resultActions} />
      </ScreenContainer>
    );
  }

  return (
    <ScreenContainer
      pageKey="form"
      keyboardDismissMode="on-drag"
      header={header}
      footer={<AppButton label={t('form.submit')} icon="search" onPress={checkMessage} />}
    >
      <MessageForm form={form} />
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
