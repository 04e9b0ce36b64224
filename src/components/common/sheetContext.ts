import { createContext } from 'react';

/** A text field inside a sheet must use the sheet's input, which moves it above the keyboard. */
export const IsInSheetContext = createContext(false);

/** Tells the screen's `SheetHost` that a sheet is open. The function returns its cleanup. */
export const RegisterSheetContext = createContext<(() => () => void) | null>(null);
