import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppButton } from '@/components/common/AppButton';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { FadeInView } from '@/components/common/FadeInView';
import { Heading } from '@/components/common/Heading';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { SectionHeader } from '@/components/common/SectionHeader';
import { HelplinesPanel } from '@/components/help/HelplinesPanel';
import { RegionPrompt } from '@/components/help/RegionPrompt';
import { spacing } from '@/theme';
import { LinkDomains } from './LinkDomains';
import { MarkedMessage } from './MarkedMessage';
import { ResultSummary } from './ResultSummary';
import { SignList } from './SignList';

// A longer message would push the advice out of reach, so it moves to the end of the page.
const MAX_LEADING_MESSAGE_LENGTH = 400;

export function MessageResult({ result, actions }) {
  const { t } = useTranslation('messageCheck');
  const { text, riskLevel, signs, domains, advice, guide } = result;
  const hasSigns = signs.length > 0;
  const isLongMessage = text.length > MAX_LEADING_MESSAGE_LENGTH;
  const markedMessage = <MarkedMessage text={text} signs={signs} />;

  return (
    <FadeInView style={styles.result}>
      <ResultSummary riskLevel={riskLevel} signCount={signs.length} />
      {!isLongMessage && markedMessage}
      {hasSigns && <SignList text={text} signs={signs} hasExcerpts={isLongMessage} />}
      <Card hasAccent style={styles.advice}>
        <Heading variant="subheading">{t('result.advice')}</Heading>
        <AppText>{advice.text}</AppText>
      </Card>
      {domains.length > 0 && <LinkDomains domains={domains} />}
      {!hasSigns && guide && (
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
        title={hasSigns ? t('result.report') : t('result.reportAnyway')}
        regionName={result.region.name}
        helplines={result.reportingContacts}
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
  advice: { gap: spacing.tiny },
});
