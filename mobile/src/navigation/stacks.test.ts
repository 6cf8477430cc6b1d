import { stacks } from './stacks';
import { tabs } from './tab-navigator';

function listNamesWithoutComponent(definitions) {
  return definitions.filter(({ getComponent }) => !getComponent()).map(({ name }) => name);
}

// `require` is untyped, so TypeScript does not report a wrong path or export name.
test.each(Object.keys(stacks))('every screen of the %s stack has a component', (stackName) => {
  expect(listNamesWithoutComponent(stacks[stackName].screens)).toEqual([]);
});

test('every tab has a component', () => {
  expect(listNamesWithoutComponent(tabs)).toEqual([]);
});
