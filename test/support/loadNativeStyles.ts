import { execFileSync } from 'node:child_process';

import { Platform } from 'react-native';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

/** A compiled class: its normal and its important rules, each with its declarations. */
interface RuleSet {
  n?: { d?: unknown[] }[];
  i?: { d?: unknown[] }[];
}

function registerStyledComponents() {
  // The module reads every component of React Native, and the deprecated ones warn.
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  jest.requireActual('react-native-css-interop/dist/runtime/components');
  warn.mockRestore();
}

/** Makes class names resolve to styles as on a phone, which NativeWind skips under Jest. Returns each class's declarations. */
export function loadNativeStyles(): Record<string, unknown[]> {
  const json = execFileSync(process.execPath, [require.resolve('./compileNativeStylesheet')], {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
  });
  const stylesheet = JSON.parse(json);
  registerStyledComponents();
  injectData(stylesheet);
  return Object.fromEntries(
    Object.entries<RuleSet>(stylesheet.rules).map(([className, { n = [], i = [] }]) => [
      className,
      [...n, ...i].flatMap(({ d = [] }) => d),
    ]),
  );
}
