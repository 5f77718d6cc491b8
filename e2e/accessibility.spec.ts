import { readdirSync } from 'node:fs';
import path from 'node:path';
import { sceneTest } from './screenshots/defineScene';

const SCENE_DIRECTORY = path.join(__dirname, 'screenshots');

sceneTest.use({ sceneAction: 'checkAccessibility' });

// Loading a scene file declares one test for each of its scenes.
readdirSync(SCENE_DIRECTORY)
  .filter(fileName => fileName.endsWith('.scenes.ts'))
  .forEach(fileName =>
    sceneTest.describe(fileName, () => {
      require(path.join(SCENE_DIRECTORY, fileName));
    }),
  );
