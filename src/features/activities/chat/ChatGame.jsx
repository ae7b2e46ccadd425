import { useTranslation } from 'react-i18next';
import { ActivityButton } from '@/components/activities/ActivityButton';
import { ActivityFeedback } from '@/components/activities/ActivityFeedback';
import { ActivityHeader } from '@/components/activities/ActivityHeader';
import { ChatChoices } from '@/components/activities/chat/ChatChoices';
import { ChatScreen } from '@/components/activities/chat/ChatScreen';
import { FinishButton } from '@/components/activities/FinishButton';
import { ButtonRow } from '@/components/common/ButtonRow';
import { usePlayer } from '../usePlayer';
import { useChatGame } from './useChatGame';

const OUTCOME_APPEARANCES = {
  safe: { icon: 'shield', tone: 'success' },
  risky: { icon: 'rewind', tone: 'info' },
};

export function ChatGame(playerProps) {
  const { activity: game, onComplete } = playerProps;
  const { t } = useTranslation('activities');
  const chat = useChatGame(game);
  const headerProps = usePlayer(playerProps, chat);
  const { choices, ending } = chat;
  const isSafe = ending?.outcome === 'safe';

  return (
    <ChatScreen
      header={<ActivityHeader {...headerProps} />}
      contact={game.contact}
      turns={chat.turns}
      isTyping={chat.isTyping}
    >
      {choices && (
        <ChatChoices
          choices={choices}
          canRewind={chat.canUndo}
          onSelect={chat.selectChoice}
          onRewind={chat.undoChoice}
        />
      )}
      {ending && (
        <>
          <ActivityFeedback feedback={{ ...ending, ...OUTCOME_APPEARANCES[ending.outcome] }} />
          {/* In a fixed footer, these buttons would cover the ending on a short screen. */}
          <ButtonRow>
            <ActivityButton
              variant={isSafe ? 'secondary' : 'primary'}
              icon="rewind"
              label={t('chat.rewind')}
              onPress={chat.undoChoice}
            />
            <FinishButton variant={isSafe ? 'primary' : 'secondary'} onPress={onComplete} />
          </ButtonRow>
        </>
      )}
    </ChatScreen>
  );
}
