/** The club's colours. They feed Tailwind, Paper and the back-office; LOOK.md explains their use. */
export const palette = {
  sky: '#48AAD9',
  skyDeep: '#1A73A0',
  skyLight: '#96D2EE',
  skyInk: '#0B2F42',
  page: '#F1F4FF',
  card: '#F7FBFE',
  white: '#FFFFFF',
  text: '#444444',
  accentRed: '#FF4242',
  red: '#DC3545',
};
