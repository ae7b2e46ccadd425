import { StyleSheet } from 'react-native';
import { ObjectIllustration } from '@/components/illustrations/ObjectIllustration';
import { spacing } from '@/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Heading } from './Heading';

/** Opens a page with a picture, its title and a summary. */
export function IllustratedHeader({ illustration, tone, title, text }) {
  return (
    <Card tone={tone} style={styles.card}>
      <ObjectIllustration name={illustration} size={96} />
      <Heading variant="title" align="center">
        {title}
      </Heading>
      <AppText align="center">{text}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', gap: spacing.small } });
