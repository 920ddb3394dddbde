import { createContext, useContext } from 'react';

export const RuntimeContext = createContext(null);

/** Returns what `createRuntime` built: the adapters, the query options and the services. */
export const useRuntime = () => useContext(RuntimeContext);
