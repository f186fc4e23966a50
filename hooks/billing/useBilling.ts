import { useMutation, useQuery } from '@tanstack/react-query';

import type { Offer, PaidTier } from '@/domain/account/billing';
import { getErrorCode, type AppErrorCode } from '@/domain/errors';
import type { User } from '@/domain/records';
import { useAdapters, useServices } from '@/hooks/useServices';
import type { BillingOutcome } from '@/services/billingService';

const CHECKOUT_MUTATION_KEY = ['checkout'];

export interface Offers {
    /** Empty while loading, and when the store fails or sells nothing. */
    offers: Offer[];
    isLoading: boolean;
    reloadOffers: () => void;
}

type CheckoutRequest = { type: 'purchase'; tier: PaidTier } | { type: 'restore' } | { type: 'recover' };

export interface Checkout {
    pendingRequestType: CheckoutRequest['type'] | null;
    outcome: BillingOutcome | null;
    errorCode: AppErrorCode | null;
    /** Does nothing while another request is pending. */
    sendRequest: (request: CheckoutRequest) => void;
}

export function useOffers(): Offers {
    const { billing } = useAdapters();
    const {
        data: offers = [],
        isFetching,
        refetch,
    } = useQuery({ queryKey: ['offers'], queryFn: () => billing.getOffers() });
    return { offers, isLoading: isFetching && offers.length === 0, reloadOffers: () => void refetch() };
}

export function useCheckout(user: User): Checkout {
    const { billing, queryClient, requestSync } = useServices();

    async function runRequest(request: CheckoutRequest): Promise<BillingOutcome> {
        switch (request.type) {
            case 'purchase':
                return billing.purchaseTier(user, request.tier);
            case 'restore':
                return billing.restorePurchase();
            case 'recover':
                await billing.recoverPurchase();
                await requestSync();
                return 'paid';
        }
    }

    const { mutate, variables, isPending, data, error } = useMutation({
        mutationKey: CHECKOUT_MUTATION_KEY,
        mutationFn: runRequest,
    });

    return {
        pendingRequestType: isPending ? variables.type : null,
        outcome: data ?? null,
        errorCode: error && getErrorCode(error),
        sendRequest(request) {
            if (queryClient.isMutating({ mutationKey: CHECKOUT_MUTATION_KEY }) === 0) mutate(request);
        },
    };
}
