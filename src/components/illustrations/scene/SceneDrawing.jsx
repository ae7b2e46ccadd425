import { backdropDrawings } from '../backdrops';
import { Character } from '../characters/Character';
import { Bubble } from './Bubble';
import { calculateSceneLayout } from './sceneLayout';
import { SceneObject } from './SceneObject';

export function SceneDrawing({ scene }) {
  const { characters, objects, bubble } = calculateSceneLayout(scene);
  return (
    <>
      {backdropDrawings[scene.backdrop]}
      {objects.map((object, index) => (
        <SceneObject key={index} {...object} />
      ))}
      {characters.map((character, index) => (
        <Character key={index} {...character} />
      ))}
      {bubble && <Bubble {...bubble} />}
    </>
  );
}
