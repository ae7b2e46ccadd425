import { screen } from '@testing-library/react-native';
import { pressControl, typeText } from './renderApp';

const FIELD_LABEL = /^What is (\d+) times (\d+)\?$/;

export function getAnswerField() {
  return screen.getByLabelText(FIELD_LABEL);
}

async function submitAnswer(answer) {
  await typeText(FIELD_LABEL, String(answer));
  await pressControl("Leave children's area");
}

export async function submitWrongAnswers(answerCount) {
  for (let index = 0; index < answerCount; index += 1) await submitAnswer(1);
}

export function submitCorrectAnswer() {
  const [, firstFactor, secondFactor] = getAnswerField().props['aria-label'].match(FIELD_LABEL);
  return submitAnswer(firstFactor * secondFactor);
}
