const path = require('node:path');

const { darkColors, lightColors } = require('./src/styles/colors');
const { fontFamilies, fontSizes } = require('./src/styles/typography');

const mapEntries = (object, mapEntry) => Object.fromEntries(Object.entries(object).map(mapEntry));

const createVariables = (colors) => mapEntries(colors, ([name, value]) => [`--${name}`, value]);

module.exports = {
  // Absolute, because the browser preview uses this file from another directory.
  content: [
    path.join(__dirname, 'App.js'),
    path.join(__dirname, 'src/{components,context,screens}/**/*.js'),
  ],
  presets: [require('nativewind/preset')],
  // `font-bold` and its siblings name font families here, not weights.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapEntries(lightColors, ([name]) => [name, `var(--${name})`]),
    },
    fontFamily: fontFamilies,
    fontSize: fontSizes,
    extend: { borderRadius: { control: '12px', card: '16px', sheet: '24px' } },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': createVariables(lightColors),
        '@media (prefers-color-scheme: dark)': { ':root': createVariables(darkColors) },
      }),
  ],
};
