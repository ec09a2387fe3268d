const { palette } = require('@pharmacy-club/shared/palette');
const defaults = require('tailwindcss/defaultTheme');

const mapEntries = (object, change) => Object.fromEntries(Object.entries(object).map(change));
const kebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
const inPoints = ([step, size]) => [
  step,
  size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size,
];

module.exports = {
  content: ['./{app,src}/**/*.{js,jsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight of Poppins is a family of its own, so `font-bold` picks a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      black: '#000000',
      // Tailwind's reset gives this colour to every placeholder in a browser.
      gray: { 400: palette.muted },
      ...mapEntries(palette, ([name, colour]) => [kebabCase(name), colour]),
    },
    // Only text is sized in rem: as on a phone, larger text leaves the spacing alone.
    spacing: mapEntries(defaults.spacing, inPoints),
    borderRadius: mapEntries(defaults.borderRadius, inPoints),
    fontFamily: {
      regular: ['Poppins_400Regular', 'sans-serif'],
      medium: ['Poppins_500Medium', 'sans-serif'],
      semibold: ['Poppins_600SemiBold', 'sans-serif'],
      bold: ['Poppins_700Bold', 'sans-serif'],
    },
    extend: {
      keyframes: { 'slide-in': { from: { opacity: 0.2, transform: 'translateY(12px)' } } },
      animation: { 'slide-in': 'slide-in 450ms ease-out' },
      fontSize: {
        title: ['1.5rem', '2rem'],
        heading: ['1.125rem', '1.625rem'],
        body: ['1rem', '1.5rem'],
        small: ['0.875rem', '1.25rem'],
        caption: ['0.75rem', '1.125rem'],
      },
    },
  },
};
