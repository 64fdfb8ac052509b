import { createContext } from 'react';

/** The base of a book's server-relative `coverUrl`. */
export const ServerUrlContext = createContext('');
