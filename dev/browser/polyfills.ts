/** The parts of React Native that react-native-web lacks. */
import { BackHandler, Linking, TextInput } from 'react-native';

Object.assign(TextInput.State, {
  currentlyFocusedInput: () => document.querySelector('input:focus, textarea:focus'),
});
// In place of findNodeHandle, which throws here, a sheet identifies its text inputs by this method.
for (const { prototype } of [HTMLInputElement, HTMLTextAreaElement]) {
  Object.assign(prototype, {
    getScrollableNode(this: HTMLElement): HTMLElement {
      return this;
    },
  });
}
Object.assign(BackHandler, { addEventListener: () => ({ remove: () => undefined }) });
Object.assign(Linking, {
  openSettings: async () => window.alert('A phone opens its settings here.'),
});

// Fields draw their own focus border, as they do on a phone.
document.head.insertAdjacentHTML('beforeend', '<style>input, textarea { outline: none; }</style>');

// expo-video ignores the promise of play(), and reports a failure through the player's status.
window.addEventListener('unhandledrejection', (event) => {
  if (/play\(\) request|no supported source/.test(String(event.reason))) {
    event.preventDefault();
  }
});

// A phone breaks a word that is wider than its container. A browser widens the text instead.
document.head.insertAdjacentHTML(
  'beforeend',
  '<style>* { overflow-wrap: anywhere !important; }</style>',
);
