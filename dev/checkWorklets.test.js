const assert = require('node:assert/strict');
const { test } = require('node:test');

const { findWorkletErrors } = require('./worklets/findWorkletErrors');

const LIBRARY_SOURCES = {
  'math/index.js': `export { addWorklet, addPlain as add } from './add';`,
  'math/add.js': `export function addWorklet() { 'worklet'; } export function addPlain() {}`,
};

const checkSource = (source) => findWorkletErrors({ ...LIBRARY_SOURCES, 'app.js': source });

const REJECTED_SOURCES = {
  'a plain function that another module re-exports': [
    `import { add } from './math'; useDerivedValue(() => add());`,
    /^app.js:1: add .* no 'worklet' directive/,
  ],
  'a plain function two calls away from a gesture callback': [
    `function inner() {} function outer() { 'worklet'; inner(); } Gesture.Pan().onEnd(() => outer());`,
    /inner .* no 'worklet' directive/,
  ],
  'a plain function that is passed as a callback': [
    `const isEven = () => true; Gesture.Pan().minDistance(0).onEnd(() => [].filter(isEven));`,
    /isEven .* no 'worklet' directive/,
  ],
  'a table of plain functions': [
    `const TABLE = { first: () => 1 }; useAnimatedStyle(() => TABLE.first());`,
    /TABLE .* no 'worklet' directive/,
  ],
  'an imported plain function as a gesture callback': [
    `import { add } from './math'; Gesture.Tap().onEnd(add);`,
    /add .* no 'worklet' directive/,
  ],
  'a direct call of a prop': [
    `function List({ onReorder }) { Gesture.Pan().onEnd(() => onReorder()); }`,
    /onReorder .* use scheduleOnRN/,
  ],
  'a call into a JS-thread package': [
    `import { PixelRatio } from 'react-native'; useDerivedValue(() => PixelRatio.get());`,
    /PixelRatio comes from react-native/,
  ],
  'a worklet that is defined after its use': [
    `function outer() { 'worklet'; inner(); } function inner() { 'worklet'; }`,
    /inner .* before it is defined/,
  ],
  'a captured default parameter value': [
    `const LIMIT = 1; function clamp(max = LIMIT) { 'worklet'; }`,
    /LIMIT is in a default parameter value/,
  ],
};

const ACCEPTED_SOURCES = {
  'an imported worklet': `import { addWorklet } from './math'; useDerivedValue(() => addWorklet());`,
  'a plain function that is scheduled on the JS thread': `function save() {} Gesture.Tap().onEnd(() => scheduleOnRN(save));`,
  'a function that is defined inside the worklet': `useDerivedValue(() => { const read = () => 1; return read(); });`,
};

for (const [description, [source, expectedPattern]] of Object.entries(REJECTED_SOURCES)) {
  test(`the worklet check rejects ${description}`, () => {
    const errors = checkSource(source);

    assert.equal(errors.length, 1);
    assert.match(errors[0], expectedPattern);
  });
}

for (const [description, source] of Object.entries(ACCEPTED_SOURCES)) {
  test(`the worklet check accepts ${description}`, () => {
    assert.deepEqual(checkSource(source), []);
  });
}
