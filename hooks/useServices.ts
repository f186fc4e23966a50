import type { AxiosInstance } from 'axios';
import { createContext, use } from 'react';

import type { Adapters } from '@/domain/adapters';
import type { Services } from '@/services/createServices';
import type { FileTransfer } from '@/services/fileTransfer';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
    const services = use(ServicesContext);
    if (!services) {
        throw new Error('useServices was called outside DataProvider.');
    }
    return services;
}

export function useAdapters(): Adapters {
    return useServices().adapters;
}

/** For online-only requests; every other change goes through the write queue. */
export function useHttpClient(): AxiosInstance {
    return useServices().http;
}

export function useFileTransfer(): FileTransfer {
    return useServices().fileTransfer;
}
