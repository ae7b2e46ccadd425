import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { MediaRow } from '@/components/common/MediaRow';
import { colors, radii } from '@/theme';

const INDICATOR_SIZE = 28;
const MARKS = {
  correct: { icon: 'check', tone: 'success' },
  incorrect: { icon: 'x', tone: 'warning' },
};

/** `status` is 'correct', 'incorrect' or 'neutral'. */
export function QuizOption({ label, status, disabled, onPress }) {
  const { t } = useTranslation('guides');
  const mark = MARKS[status];
  const indicator = (
    <View
      style={[
        styles.indicator,
        mark ? { backgroundColor: colors[mark.tone] } : styles.emptyIndicator,
      ]}
    >
      {mark && <Icon name={mark.icon} size={18} color="onPrimary" />}
    </View>
  );
  return (
    <Card
      tone={mark?.tone}
      aria-label={mark ? t(`quiz.${status}.optionLabel`, { label }) : label}
      disabled={disabled}
      onPress={onPress}
    >
      <MediaRow leading={indicator}>
        <AppText>{label}</AppText>
      </MediaRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  indicator: {
    width: INDICATOR_SIZE,
    height: INDICATOR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  emptyIndicator: { borderWidth: 2, borderColor: colors.controlBorder },
});
