const { createSourceGraph } = require('./sourceGraph');

/** The arguments that the Worklets Babel plugin turns into worklets without a directive. */
const WORKLET_ARGUMENT_INDICES = new Map(
  Object.entries({
    useAnimatedProps: [0],
    useAnimatedReaction: [0, 1],
    useAnimatedScrollHandler: [0],
    useAnimatedStyle: [0],
    useDerivedValue: [0],
    useFrameCallback: [0],
    runOnUI: [0],
    scheduleOnUI: [0],
    withDecay: [1],
    withRepeat: [3],
    withSpring: [2],
    withTiming: [2],
  }),
);
const GESTURE_METHOD_PATTERN = /^on(Begin|Start|Update|Change|End|Finalize|Touches\w+)$/;
const JS_THREAD_SCHEDULERS = ['scheduleOnRN', 'runOnJS'];
const UI_THREAD_PACKAGES = [
  '@shopify/react-native-skia',
  'react-native-reanimated',
  'react-native-worklets',
];

function getChainRoot(node) {
  const innerNode = node.callee ?? node.object;
  return innerNode ? getChainRoot(innerNode) : node;
}

function listWorkletArguments(call) {
  const { callee } = call.node;
  const isGestureCallback =
    GESTURE_METHOD_PATTERN.test(callee.property?.name) && getChainRoot(callee).name === 'Gesture';
  const indices = isGestureCallback ? [0] : (WORKLET_ARGUMENT_INDICES.get(callee.name) ?? []);
  return call.get('arguments').filter((argument, index) => indices.includes(index));
}

/** Returns the function itself, or the functions in an object literal. */
function listFunctions(node, graph) {
  if (!node?.isObjectExpression()) return node ? [node] : [];
  return node
    .get('properties')
    .map((property) => (property.isObjectProperty() ? property.get('value') : property))
    .flatMap((value) => listFunctions(graph.resolveValue(value).node, graph));
}

function findWorklets(graph) {
  const worklets = new Set();
  for (const program of graph.programs.values()) {
    program.traverse({
      Directive(directive) {
        if (directive.node.value.value === 'worklet') worklets.add(directive.getFunctionParent());
      },
      CallExpression(call) {
        listWorkletArguments(call)
          .flatMap((argument) => listFunctions(graph.resolveValue(argument).node, graph))
          // The plugin sees one file at a time.
          .filter((callback) => program.isAncestor(callback))
          .forEach((callback) => worklets.add(callback));
      },
    });
  }
  return worklets;
}

function getFunctionName({ node, parent }) {
  return (node.id ?? node.key ?? parent.id ?? parent.key)?.name;
}

/** Returns why the value of `reference` cannot be used on the UI thread, or null. */
function checkValue(reference, isCalled, { graph, worklets, workletNames }) {
  const { node, packageName } = graph.resolveValue(reference);
  if (node) {
    const areWorklets = listFunctions(node, graph).every((item) => worklets.has(item));
    return areWorklets ? null : "is used on the UI thread and has no 'worklet' directive";
  }
  if (packageName) {
    const isMethodCalled = reference.key === 'object' && reference.parentPath.key === 'callee';
    const isUnsafe = (isCalled || isMethodCalled) && !UI_THREAD_PACKAGES.includes(packageName);
    return isUnsafe ? `comes from ${packageName}, which does not run on the UI thread` : null;
  }
  // A function that arrives as a prop or a hook's result cannot be traced, so its name is matched.
  return isCalled && !workletNames.has(reference.node.name)
    ? 'is called on the UI thread, and no worklet has that name; use scheduleOnRN'
    : null;
}

function checkCapture(reference, worklet, analysis) {
  const binding = reference.scope.getBinding(reference.node.name);
  if (!binding || binding.path === worklet || worklet.isAncestor(binding.path)) return null;

  if (worklet.get('params').some((parameter) => parameter.isAncestor(reference))) {
    return 'is in a default parameter value, which a worklet cannot capture';
  }
  // The plugin turns a worklet's declaration into a constant that captures values at once.
  const isHoisted = binding.path.isFunctionDeclaration() && !analysis.worklets.has(binding.path);
  const isInSameFunction = binding.path.getFunctionParent() === worklet.getFunctionParent();
  if (isInSameFunction && !isHoisted && binding.path.node.start > worklet.node.start) {
    return 'is captured by a worklet before it is defined';
  }
  const isScheduled =
    reference.key === 0 && JS_THREAD_SCHEDULERS.includes(reference.parent.callee?.name);
  return isScheduled ? null : checkValue(reference, reference.key === 'callee', analysis);
}

function checkReference(reference, analysis) {
  const worklet = reference.getAncestry().findLast((ancestor) => analysis.worklets.has(ancestor));
  if (worklet) return checkCapture(reference, worklet, analysis);
  const call = reference.parentPath;
  const isCallback = call.isCallExpression() && listWorkletArguments(call).includes(reference);
  return isCallback ? checkValue(reference, true, analysis) : null;
}

/**
 * Returns one `file:line: message` for each function that a worklet reaches but could not call.
 *
 * @param {Record<string, string>} sources Source text by relative POSIX file name.
 */
function findWorkletErrors(sources) {
  const graph = createSourceGraph(sources);
  const worklets = findWorklets(graph);
  const analysis = { graph, worklets, workletNames: new Set([...worklets].map(getFunctionName)) };
  const errors = [];
  for (const [fileName, program] of graph.programs) {
    program.traverse({
      ReferencedIdentifier(reference) {
        const { name, loc } = reference.node;
        const reason = checkReference(reference, analysis);
        if (reason) errors.push(`${fileName}:${loc.start.line}: ${name} ${reason}`);
      },
    });
  }
  return errors;
}

module.exports = { findWorkletErrors };
