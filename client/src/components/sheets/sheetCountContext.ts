import { createContext, type Dispatch, type SetStateAction } from 'react';

/** Updates the number of sheets on screen. */
export const SheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);
