import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getNicknameError, NICKNAME_MAX_LENGTH } from '@/features/kids/children.rules';
import { saveProfile } from '@/features/kids/children.store';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { goBack } from '@/utils/navigation';
import { selectProfile } from './useProfileSelection';

function closeForm() {
  goBack('/parents/children');
}

/** Edits `profile`, or adds a child when it is undefined. */
export function useProfileForm(profile) {
  const { t } = useTranslation('parents', { keyPrefix: 'form.errors' });
  // The id is fixed when the form opens, so that a second tap on Save cannot add a second child.
  const [initial] = useState(() => profile ?? { id: randomUUID(), nickname: '', ageGroup: null });
  const [nickname, setNickname] = useState(initial.nickname);
  const [ageGroup, setAgeGroup] = useState(initial.ageGroup);
  const [failedSubmitCount, setFailedSubmitCount] = useState(0);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const nicknameError = getNicknameError(nickname);
  const hasChanges = nickname !== initial.nickname || ageGroup !== initial.ageGroup;
  const errors = {
    nickname: nicknameError && t(nicknameError, { max: NICKNAME_MAX_LENGTH }),
    ageGroup: ageGroup ? null : t('noAgeGroup'),
  };

  function submitForm() {
    if (errors.nickname || errors.ageGroup) {
      setFailedSubmitCount(failedSubmitCount + 1);
      return;
    }
    saveProfile(initial.id, { nickname, ageGroup });
    selectProfile(initial.id);
    closeForm();
  }

  function requestClose() {
    if (hasChanges) setIsConfirmingDiscard(true);
    else closeForm();
  }

  useHardwareBack(requestClose);

  return {
    nickname,
    ageGroup,
    errors: failedSubmitCount > 0 ? errors : {},
    failedSubmitCount,
    hasChanges,
    isAgeGroupChanged: Boolean(profile) && ageGroup !== initial.ageGroup,
    isConfirmingDiscard,
    setNickname,
    setAgeGroup,
    submitForm,
    requestClose,
    cancelDiscard: () => setIsConfirmingDiscard(false),
    confirmDiscard() {
      setIsConfirmingDiscard(false);
      closeForm();
    },
  };
}
