import { createContext } from 'react';

/** The height of the visible toast, or 0. A floating button moves up by it. */
export const ToastHeightContext = createContext(0);
