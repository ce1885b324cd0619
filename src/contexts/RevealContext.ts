import { createContext } from 'react';
import type { View } from 'react-native';

/** Scrolls the page so that one of its views is in sight. */
export const RevealContext = createContext<(view: View) => void>(() => {});
