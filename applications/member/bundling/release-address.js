/** A release for a phone must not send passwords in the clear. Development and the web may. */
function checkReleaseAddress({ dev, platform }, apiUrl) {
  if (!dev && platform !== 'web' && !apiUrl?.startsWith('https://')) {
    throw new Error('A release build needs EXPO_PUBLIC_API_URL set to an https:// address.');
  }
}

module.exports = { checkReleaseAddress };
