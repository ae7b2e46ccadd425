import { buildTurns, calculateChatProgress, getCurrentNode } from './chat.rules';

const replyChoice = { label: 'Who is this?', nextNodeId: 'pressure' };
const blockChoice = { label: 'Block them', nextNodeId: 'blocked', isAction: true };
const game = {
  startNodeId: 'start',
  nodes: [
    { id: 'start', messages: ['Hi', 'Want coins?'], choices: [replyChoice, blockChoice] },
    {
      id: 'pressure',
      messages: ['Hurry'],
      note: 'They did not answer.',
      choices: [{ label: 'No', nextNodeId: 'blocked' }],
    },
    { id: 'blocked', messages: [], ending: { outcome: 'safe' } },
  ],
};

describe('getCurrentNode', () => {
  it('is the start node before any choice', () => {
    expect(getCurrentNode(game, []).id).toBe('start');
  });

  it('is the node that the latest choice leads to', () => {
    expect(getCurrentNode(game, [replyChoice]).id).toBe('pressure');
  });
});

describe('buildTurns', () => {
  it('lists the messages, then the reply with its consequence', () => {
    expect(buildTurns(game, [replyChoice])).toEqual([
      [
        { kind: 'incoming', text: 'Hi' },
        { kind: 'incoming', text: 'Want coins?' },
      ],
      [
        { kind: 'outgoing', text: 'Who is this?' },
        { kind: 'incoming', text: 'Hurry' },
        { kind: 'note', text: 'They did not answer.' },
      ],
    ]);
  });

  it('does not list an action as a sent message', () => {
    expect(buildTurns(game, [blockChoice]).at(-1)).toEqual([
      { kind: 'action', text: 'Block them' },
    ]);
  });
});

describe('calculateChatProgress', () => {
  it('counts the longest path at the start', () => {
    expect(calculateChatProgress(game, [])).toEqual({ current: 1, total: 3 });
  });

  it('is complete at an early ending', () => {
    expect(calculateChatProgress(game, [blockChoice])).toEqual({ current: 2, total: 2 });
  });
});
