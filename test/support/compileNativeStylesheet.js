// Prints, as JSON, the style rules that Metro would bundle for the platform in NATIVEWIND_OS.
const { execFileSync } = require('node:child_process');

const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');

const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli'), '--input', 'src/global.css'],
  { stdio: 'pipe' },
);

process.stdout.write(JSON.stringify(cssToReactNativeRuntime(css, cssToReactNativeRuntimeOptions)));
