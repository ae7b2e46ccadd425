import { StyleSheet, View } from 'react-native';
import { minHeights, spacing } from '@/theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Chevron } from './Chevron';
import { IconTile } from './IconTile';
import { MediaRow } from './MediaRow';

/** A row of a ListGroup. With `onPress` it is a button, and `trailing` defaults to a chevron. */
export function ListRow({
  icon,
  tone = 'info',
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  ...containerProps
}) {
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? AppPressable : View;
  return (
    <Container style={styles.row} {...containerProps}>
      <MediaRow
        leading={icon ? <IconTile icon={icon} tone={tone} /> : leading}
        trailing={trailing ?? (isPressable && <Chevron />)}
      >
        <AppText variant="bodyBold" color={titleColor}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </MediaRow>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: minHeights.button,
    justifyContent: 'center',
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.medium,
  },
});
