const { LIGHT_COLORS } = require('./src/presentation/theme/colors');

module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // ThemeScope sets these variables for the active colour scheme.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(LIGHT_COLORS).map((token) => [token, `var(--${token})`])),
    },
    extend: { maxWidth: { content: '640px' } },
  },
};
