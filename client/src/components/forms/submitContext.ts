import { createContext } from 'react';

/** Submits the enclosing form. A TextField calls it from its return key. */
export const SubmitContext = createContext<(() => void) | null>(null);
