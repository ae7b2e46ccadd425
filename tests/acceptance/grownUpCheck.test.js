import { screen } from '@testing-library/react-native';
import { createChildSessionRecords } from '../support/children';
import { getAnswerField, submitWrongAnswers } from '../support/grownUpCheck';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

test("acceptance 9: three wrong answers lock input for 30 seconds, inside the children's area", async () => {
  await renderApp({ records: createChildSessionRecords() });
  await pressControl('Exit');

  await submitWrongAnswers(3);
  expect(screen.getByText('Try again in 30 seconds.')).toBeOnTheScreen();

  await advanceTime(29_000);
  expect(getAnswerField()).toBeDisabled();

  await advanceTime(1000);
  expect(getAnswerField()).toBeEnabled();
  expect(screen).toHavePathname('/kids/exit');
});
