import { FlatList, StyleSheet, View } from 'react-native';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme';
import { ScreenFrame, scrollContentStyle } from './ScreenFrame';

/** The virtualised counterpart of ScreenContainer. `children` scroll above the list's items. */
export function ScreenList({ header, children, ...flatListProps }) {
  const isLargeText = useIsLargeText();
  const listHeader = (
    <View style={styles.listHeader}>
      {isLargeText && header}
      {children}
    </View>
  );
  return (
    <ScreenFrame header={!isLargeText && header}>
      <FlatList
        initialNumToRender={6}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={scrollContentStyle}
        ListHeaderComponent={isLargeText || children ? listHeader : null}
        {...flatListProps}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ listHeader: { gap: spacing.gap } });
