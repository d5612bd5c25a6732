import { createContext, type ReactNode } from 'react';

/** The status banner, such as Offline, that every layout shows under its header. */
export const ScreenBannerContext = createContext<ReactNode>(null);
