import { countRemainingSteps } from '../branches.rules';

// A chat's state is `selectedChoices`: the choice objects that the player picked, in order.

function getNode(game, nodeId) {
  return game.nodes.find((node) => node.id === nodeId);
}

function getNextNodeIds(game, nodeId) {
  return (getNode(game, nodeId).choices ?? []).map((choice) => choice.nextNodeId);
}

function buildNodeEntries(node) {
  const messageEntries = node.messages.map((text) => ({ kind: 'incoming', text }));
  return node.note ? [...messageEntries, { kind: 'note', text: node.note }] : messageEntries;
}

export function getCurrentNode(game, selectedChoices) {
  return getNode(game, selectedChoices.at(-1)?.nextNodeId ?? game.startNodeId);
}

/**
 * Returns the opening turn and one turn for each selected choice. A turn is an array of
 * `{ kind, text }` entries, where `kind` is incoming, outgoing, action or note.
 */
export function buildTurns(game, selectedChoices) {
  return [
    buildNodeEntries(getNode(game, game.startNodeId)),
    ...selectedChoices.map((choice) => [
      { kind: choice.isAction ? 'action' : 'outgoing', text: choice.label },
      ...buildNodeEntries(getNode(game, choice.nextNodeId)),
    ]),
  ];
}

/** `total` assumes the longest remaining path, so a choice never moves progress backwards. */
export function calculateChatProgress(game, selectedChoices) {
  const current = selectedChoices.length + 1;
  const remainingCount = countRemainingSteps(getCurrentNode(game, selectedChoices).id, (nodeId) =>
    getNextNodeIds(game, nodeId),
  );
  return { current, total: current + remainingCount };
}
