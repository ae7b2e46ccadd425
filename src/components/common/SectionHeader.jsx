import { AppText } from './AppText';
import { Heading } from './Heading';
import { WrapRow } from './WrapRow';

export function SectionHeader({ title, detail }) {
  return (
    <WrapRow justify="space-between">
      <Heading variant="subheading">{title}</Heading>
      {detail && (
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      )}
    </WrapRow>
  );
}
