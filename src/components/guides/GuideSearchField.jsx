import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/common/TextField';
import { useIsLargeText } from '@/hooks/useIsLargeText';

const MAX_QUERY_LENGTH = 100;

export function GuideSearchField({ query, onChangeQuery }) {
  const { t } = useTranslation('guides');
  const isLargeText = useIsLargeText();
  return (
    <TextField
      isLabelHidden
      label={t('search.label')}
      placeholder={isLargeText ? t('search.shortPlaceholder') : t('search.placeholder')}
      icon="search"
      value={query}
      onChangeText={onChangeQuery}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      clearButtonMode="while-editing"
      enterKeyHint="search"
    />
  );
}
