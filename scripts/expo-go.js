/** How to get an Expo Go that runs this app. `range` is its dependency on `expo`, such as `~57.0.1`. */
export function expoGoAdvice(range) {
  const [sdk] = /\d+/.exec(range);
  return `
This app needs the Expo Go for SDK ${sdk}. Each Expo Go runs one SDK, and the stores' is another.

  Android  Install it from https://expo.dev/go?sdkVersion=${sdk}&platform=android&device=true
  iPhone   Install it from https://sign.expo.dev with your Apple ID. Then sign in to Expo Go
           with the same Expo account as here: npx expo login

Put the phone on this computer's network, and scan the code below.
`;
}
