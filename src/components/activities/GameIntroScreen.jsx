import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Heading } from '@/components/common/Heading';
import { ScreenContainer } from '@/components/common/ScreenContainer';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Mascot } from '@/components/illustrations/Mascot';
import { ObjectIllustration } from '@/components/illustrations/ObjectIllustration';
import { spacing } from '@/theme';
import { ActivityButton } from './ActivityButton';
import { ActivityText } from './ActivityText';
import { useAgeGroup } from './AgeGroupContext';
import { GameStage } from './GameStage';
import { SpringInView } from './SpringInView';

const MECHANIC_ILLUSTRATIONS = {
  chat: 'chat-bubbles',
  passphrase: 'padlock',
  profile: 'id-card',
  sort: 'question-mark',
  spot: 'magnifier',
};

export function GameIntroScreen({ game, readAloud, onStart, onBack }) {
  const { t } = useTranslation('activities');
  const { hasMascot } = useAgeGroup();
  return (
    <ScreenContainer
      header={
        <ScreenHeader title={t(`${game.mechanic}.name`)} readAloud={readAloud} onBack={onBack} />
      }
      footer={<ActivityButton icon="play" label={t('start')} onPress={onStart} />}
    >
      <GameStage>
        <View style={styles.artwork}>
          {hasMascot && <Mascot size={136} />}
          <SpringInView initialScale={0.4}>
            <ObjectIllustration name={MECHANIC_ILLUSTRATIONS[game.mechanic]} size={112} />
          </SpringInView>
        </View>
        <Heading variant="title" align="center" focusKey={game.id}>
          {game.title}
        </Heading>
        <ActivityText align="center">{game.instructions}</ActivityText>
      </GameStage>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  artwork: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.medium },
});
