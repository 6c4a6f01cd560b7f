import { createContext } from 'react';

/** Tells the editor around a file field that a file is on its way, so that Save waits for it. */
export const FileWork = createContext((work: Promise<unknown>): Promise<unknown> => work);
