import { readdirSync } from 'node:fs';

// Jest evaluates React Native and the app anew for each test file. `npm run test:app` runs this
// file instead, which loads them once per platform. `npx jest FILE` still runs a single file.
const testFileNames = readdirSync(__dirname).filter((name) => /\.test\.tsx?$/.test(name));

describe.each(testFileNames)('%s', (fileName) => {
  jest.requireActual(`./${fileName}`);
});
