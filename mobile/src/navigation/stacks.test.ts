import { stacks } from './stacks';

// `require` is untyped, so TypeScript does not report a wrong path or export name.
test.each(Object.keys(stacks))('every screen of the %s stack has a component', (stackName) => {
  const missingScreens = stacks[stackName].screens.filter(({ getComponent }) => !getComponent());

  expect(missingScreens.map(({ name }) => name)).toEqual([]);
});
