import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppButton } from '@/components/common/AppButton';
import { FadeInView } from '@/components/common/FadeInView';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { SectionHeader } from '@/components/common/SectionHeader';
import { HelplinesPanel } from '@/components/help/HelplinesPanel';
import { RegionPrompt } from '@/components/help/RegionPrompt';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme';
import { AdviceCard } from './AdviceCard';
import { LinkDomains } from './LinkDomains';
import { MarkedMessage } from './MarkedMessage';
import { ResultSummary } from './ResultSummary';
import { SignList } from './SignList';

// A longer message would push the advice out of reach, so it moves to the end of the page.
const MAX_LEADING_MESSAGE_LENGTH = 400;

/** At large text the advice and `inlineButtons` come first: the page is many screens long. */
export function MessageResult({ result, actions, inlineButtons }) {
  const { t } = useTranslation('messageCheck');
  const isLargeText = useIsLargeText();
  const { text, riskLevel, signs, domains, advice, guide, isThreat } = result;
  const hasSigns = signs.length > 0;
  const isLongMessage = text.length > MAX_LEADING_MESSAGE_LENGTH;
  const reportTitle = hasSigns ? t('result.report') : t('result.reportAnyway');
  const markedMessage = <MarkedMessage text={text} signs={signs} />;

  return (
    <FadeInView style={styles.result}>
      <ResultSummary riskLevel={riskLevel} signCount={signs.length} />
      {isLargeText && <AdviceCard text={advice.text} />}
      {inlineButtons}
      {!isLongMessage && markedMessage}
      {hasSigns && <SignList text={text} signs={signs} hasExcerpts={isLongMessage} />}
      {!isLargeText && <AdviceCard text={advice.text} />}
      {domains.length > 0 && <LinkDomains domains={domains} />}
      {(!hasSigns || isThreat) && (
        <ListGroup>
          <ListRow
            icon="book-open"
            tone="accent"
            title={t('result.guide')}
            subtitle={guide.title}
            onPress={actions.openGuide}
          />
        </ListGroup>
      )}
      <HelplinesPanel
        title={isThreat ? t('result.support') : reportTitle}
        regionName={result.region.name}
        helplines={result.helplines}
        onContact={actions.openContact}
      />
      {!result.isRegionSupported && <RegionPrompt onPress={actions.openRegionPicker} />}
      {hasSigns && (
        <AppButton
          label={t('result.checkAnother')}
          icon="search"
          variant="secondary"
          onPress={actions.resetCheck}
        />
      )}
      {isLongMessage && <SectionHeader title={t('result.fullMessage')} />}
      {isLongMessage && markedMessage}
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  result: { gap: spacing.gap },
});
