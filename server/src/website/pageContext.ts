import { createContext } from 'react';

interface PageContextValue {
    isSignedIn: boolean;
    csrfToken: string;
}

export const PageContext = createContext<PageContextValue>({ isSignedIn: false, csrfToken: '' });
