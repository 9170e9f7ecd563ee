import { TextInput } from 'react-native';

/** Adds what the bottom sheet's text input calls and react-native-web lacks. */
export function polyfillTextInput() {
  const { State } = TextInput;
  Object.assign(State, { currentlyFocusedInput: State.currentlyFocusedField });
  // In a browser, the sheet gets the handle of any node through this method.
  for (const { prototype } of [HTMLInputElement, HTMLTextAreaElement]) {
    Object.assign(prototype, {
      getNativeScrollRef() {
        return this;
      },
    });
  }
}
