import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useGuide } from '@/features/guides/useGuide';
import { selectHelplines, selectMessageReportingContacts } from '@/features/help/helplines.rules';
import { useContactActions } from '@/features/help/useContactActions';
import { useReadAloud } from '@/features/readAloud/useReadAloud';
import { OTHER_REGION_CODE } from '@/features/settings/settings.rules';
import { useRegion } from '@/features/settings/useRegion';
import { openGuide, openHelp, openRegionPicker } from '@/utils/navigation';
import { analyzeMessage, findLinkDomains, selectAdvice } from './messageCheck.rules';
import { createFormSpeech, createResultSpeech } from './messageSpeech';
import { useBackGuard } from './useBackGuard';
import { useMessageForm } from './useMessageForm';

function createAnalysis(text) {
  const { riskLevel, signs } = analyzeMessage(text);
  const domains = findLinkDomains(text);
  const advice = selectAdvice(signs, { hasLink: domains.length > 0 });
  return { text, riskLevel, signs, domains, advice, isThreat: advice.situation === 'threat' };
}

function selectResultHelplines({ isThreat }, regionCode) {
  // A threat may hold private pictures, which must not be forwarded to a reporting address.
  if (isThreat) return selectHelplines({ regionCode, situation: 'threat' });
  return selectMessageReportingContacts(regionCode);
}

function openHelpFlow(situation) {
  if (situation) router.navigate(`/help/${situation}`);
  else openHelp();
}

export function useMessageCheck() {
  const form = useMessageForm();
  const [analysis, setAnalysis] = useState(null);
  const [isResultOpen, setIsResultOpen] = useState(false);
  const region = useRegion();
  const guide = useGuide(analysis?.advice.guideId);
  const { openContact } = useContactActions();
  const readAloud = useReadAloud(isResultOpen ? createResultSpeech(analysis) : createFormSpeech());
  const leavePrompt = useBackGuard({
    isResultOpen,
    hasUncheckedText: form.text.trim() !== '' && form.text !== analysis?.text,
    closeResult: () => setIsResultOpen(false),
  });

  function checkMessage() {
    Keyboard.dismiss();
    if (!form.validateText()) return;
    setAnalysis(createAnalysis(form.text));
    setIsResultOpen(true);
  }

  function resetCheck() {
    form.changeText('');
    setAnalysis(null);
    setIsResultOpen(false);
  }

  const result = isResultOpen && {
    ...analysis,
    guide,
    region,
    isRegionSupported: region.regionCode !== OTHER_REGION_CODE,
    helplines: selectResultHelplines(analysis, region.regionCode),
  };
  const resultActions = {
    openContact,
    openGuide: () => openGuide(analysis.advice.guideId),
    openHelp: () => openHelpFlow(analysis.advice.situation),
    openRegionPicker,
    resetCheck,
  };

  return { form, result, resultActions, leavePrompt, readAloud, checkMessage };
}
