/** The parts of React Native that react-native-web lacks. */
import { BackHandler, Linking, TextInput } from 'react-native';

Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
Object.assign(BackHandler, { addEventListener: () => ({ remove: () => undefined }) });
Object.assign(Linking, {
  openSettings: async () => window.alert('A phone opens its settings here.'),
});

// Fields draw their own focus border, as they do on a phone.
document.head.insertAdjacentHTML('beforeend', '<style>input, textarea { outline: none; }</style>');
