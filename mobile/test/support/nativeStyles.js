import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getStyle, registerCSS, setupAllComponents } from 'react-native-css-interop/test';

const CLASS_PROP_NAMES = ['className', 'contentContainerClassName'];

const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
  {
    cwd: path.join(__dirname, '../..'),
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
    stdio: 'pipe',
  },
);

/** Does the work of NativeWind's Metro plugin, so that class names become styles as on a phone. */
export function registerNativeStyles() {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
}

/** Returns the rendered class names that a browser applies and a phone does not. */
export function listIgnoredClassNames() {
  const classNames = screen.UNSAFE_root.findAll(() => true).flatMap(({ type, props }) => {
    const names = CLASS_PROP_NAMES.flatMap((propName) => props[propName]?.match(/\S+/g) ?? []);
    // NativeWind consumes the prop on each component that it knows.
    if (typeof type === 'string') return names;
    return names.filter((name) => !getStyle(name) || getStyle(name).warnings);
  });
  return [...new Set(classNames)];
}
