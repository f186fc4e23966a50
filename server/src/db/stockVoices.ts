export const DEFAULT_VOICE_ID = '5d0c7a10-0000-4000-8000-000000000001';

/** In the order of `AI_STOCK_VOICES`. Phones store these ids, so they never change. */
export const STOCK_VOICES = [
    { id: DEFAULT_VOICE_ID, name: 'Willow' },
    { id: '5d0c7a10-0000-4000-8000-000000000002', name: 'Rowan' },
    { id: '5d0c7a10-0000-4000-8000-000000000003', name: 'Hazel' },
    { id: '5d0c7a10-0000-4000-8000-000000000004', name: 'Alder' },
    { id: '5d0c7a10-0000-4000-8000-000000000005', name: 'Fern' },
    { id: '5d0c7a10-0000-4000-8000-000000000006', name: 'Aspen' },
] as const;
