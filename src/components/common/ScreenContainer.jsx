import { ScrollView } from 'react-native';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { ScreenFrame, scrollContentStyle } from './ScreenFrame';

/**
 * A scrolling screen. `header` and `footer` are fixed, except at large text, where they scroll
 * with the page. A new `pageKey` remounts the content, scrolled to the top.
 */
export function ScreenContainer({ header, footer, pageKey, children, ...scrollViewProps }) {
  const isLargeText = useIsLargeText();
  return (
    <ScreenFrame header={!isLargeText && header} footer={!isLargeText && footer}>
      <ScrollView
        key={pageKey}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={scrollContentStyle}
        {...scrollViewProps}
      >
        {isLargeText && header}
        {children}
        {isLargeText && footer}
      </ScrollView>
    </ScreenFrame>
  );
}
