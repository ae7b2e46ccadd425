import { render, screen } from '@testing-library/react-native';
import { RadialGradient } from 'react-native-svg';
import { backdropDrawings } from './backdrops';
import { people } from './characters/people';
import { GuideIllustration } from './GuideIllustration';
import { Mascot } from './Mascot';
import { PlacedObject } from './objects/PlacedObject';
import { SceneIllustration } from './SceneIllustration';

const description = 'A picture for the story.';

function renderScene({ backdrop = 'park', name = 'ada' }) {
  const characters = [{ name, expression: 'happy', pose: 'phone' }];
  const scene = { backdrop, characters, objects: ['gem'], bubble: 'Hello', description };
  render(<SceneIllustration scene={scene} />);
}

test.each(Object.keys(backdropDrawings))(
  'draws the %s backdrop as a labelled image',
  (backdrop) => {
    renderScene({ backdrop });
    expect(screen.getByRole('img', { name: description })).toBeOnTheScreen();
  },
);

test.each([...Object.keys(people), 'flick', 'stranger'])(
  'gives each gradient around %s its own id',
  (name) => {
    renderScene({ name });
    const ids = screen.UNSAFE_getAllByType(RadialGradient).map(({ props }) => props.id);
    expect(new Set(ids).size).toBe(ids.length);
  },
);

test('hides a decorative picture from screen readers', () => {
  render(<Mascot size={100} />);
  expect(screen.root).not.toBeVisible();
});

test('draws the general picture for an unknown guide', () => {
  render(<GuideIllustration guideId="added-later" size={88} />);
  expect(screen.UNSAFE_getByType(PlacedObject).props.name).toBe('book');
});
