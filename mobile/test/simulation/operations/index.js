import formattingGroups from './formatting';
import layerGroups from './layers';
import pageGroups from './pages';
import photoGroups from './photos';
import projectGroups from './projects';

const GROUPS = [
  ...formattingGroups,
  ...layerGroups,
  ...pageGroups,
  ...photoGroups,
  ...projectGroups,
];

/** `isAvailable` and `run` take the result of `createOperationContext`. */
export const OPERATIONS = GROUPS.flatMap(({ operations, ...fields }) =>
  Object.entries(operations).map(([name, run]) => ({ ...fields, name, run })),
);

/** Picks one of the available operations, with a probability proportional to its `weight`. */
export function pickOperation(context) {
  const availableOperations = OPERATIONS.filter(({ isAvailable }) => isAvailable(context));
  return context.random.pickItem(
    availableOperations.flatMap((operation) => Array(operation.weight).fill(operation)),
  );
}
