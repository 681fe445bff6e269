import { createContext, useContext } from 'react';

import { lightColors, type Colors } from './tokens';

/** A context, so that every text and icon does not subscribe to the system's appearance itself. */
export const ColorsContext = createContext<Colors>(lightColors);

/** The current theme's colours, for props that take no class name. */
export function useColors(): Colors {
  return useContext(ColorsContext);
}
