import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import type { Adapters } from '@/domain/adapters';
import { ServicesContext } from '@/hooks/useServices';
import { observeDeviceState } from '@/native/deviceState';
import { createServices, type Services } from '@/services/createServices';

interface DataProviderProps {
    adapters: Adapters;
    apiBaseUrl: string;
    children: ReactNode;
}

/** Renders `children` once the persisted state is restored. Unreadable storage throws to the error boundary. */
export function DataProvider({ adapters, apiBaseUrl, children }: DataProviderProps): ReactNode {
    const [services, setServices] = useState<Services | null>(null);
    const [restoreError, setRestoreError] = useState<Error | null>(null);

    useEffect(() => observeDeviceState(), []);

    useEffect(() => {
        createServices(adapters, apiBaseUrl).then(setServices, (cause: unknown) => {
            setRestoreError(new Error('The persisted state could not be read.', { cause }));
        });
    }, [adapters, apiBaseUrl]);

    useEffect(() => services?.startBackgroundWork(), [services]);

    if (restoreError) {
        throw restoreError;
    }
    if (!services) {
        return null;
    }
    return (
        <ServicesContext value={services}>
            <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
        </ServicesContext>
    );
}
