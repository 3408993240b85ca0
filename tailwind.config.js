const defaultTheme = require('tailwindcss/defaultTheme');

const { themes } = require('./src/constants/theme');

const colors = Object.fromEntries(
  Object.keys(themes.dark).map((token) => [
    token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`),
    `rgb(var(--${token}) / <alpha-value>)`,
  ]),
);

// NativeWind's rem is 14 px on a phone and 16 px in a browser, so the 4 px grid is stated in pixels.
const spacing = Object.fromEntries(
  Object.keys(defaultTheme.spacing).map((step) => [step, step === 'px' ? '1px' : `${step * 4}px`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}', './dev/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent', black: '#000000' },
    spacing,
    borderRadius: { none: '0px', sm: '10px', md: '14px', lg: '18px', xl: '24px', full: '9999px' },
  },
};
