import { createContext } from 'react';

/** The key of the enclosing GroupedList cell, which changes when the cell is recycled. Empty outside a cell. */
export const CellKeyContext = createContext('');
