import { createContext, use } from 'react';

export interface ConfirmationRequest {
    title: string;
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
}

export type RequestConfirmation = (request: ConfirmationRequest) => Promise<boolean>;

export const ConfirmationContext = createContext<RequestConfirmation | null>(null);

/** Returns a function that opens a dialog and resolves to whether the user confirmed. */
export function useConfirmation(): RequestConfirmation {
    const requestConfirmation = use(ConfirmationContext);
    if (!requestConfirmation) throw new Error('useConfirmation requires a ConfirmationProvider ancestor.');
    return requestConfirmation;
}
