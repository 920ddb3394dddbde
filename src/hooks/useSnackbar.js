import { createContext, useContext } from 'react';

export const SnackbarContext = createContext(null);

/** Returns `showSnackbar({ message, action })`. The optional action is `{ label, onPress }`. */
export const useSnackbar = () => useContext(SnackbarContext);
