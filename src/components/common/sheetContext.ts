import { createContext } from 'react';

/** A text field inside a sheet must use the sheet's input, which moves it above the keyboard. */
export const IsInSheetContext = createContext(false);
