const path = require('node:path');

const palette = require('./src/theme/palette.json');

// ThemeProvider sets one CSS variable for each token of the active color scheme.
const themeColors = Object.fromEntries(Object.keys(palette.light).map((token) => [token, `var(--${token})`]));

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each Inter weight is a font family of its own, so `font-bold` selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { transparent: 'transparent', ...palette.fixed, ...themeColors, entry: palette.entry },
    extend: {
      fontFamily: { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold', bold: 'Inter_700Bold' },
    },
  },
};
