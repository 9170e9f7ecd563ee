import { createContext } from 'react';

/** False while the app is locked. Dialogs, pickers and toasts, which draw above screens, obey it. */
export const ContentVisibilityContext = createContext(true);
