import { getCalendars } from 'expo-localization';

import { formatTime } from '@/components/format/formatTime';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

it.each([
    ['07:05', true, '7:05'],
    ['15:30', true, '15:30'],
    ['15:30', false, '3:30 PM'],
    ['00:10', false, '12:10 AM'],
])('formats %s with uses24hourClock %p as %s', (time, uses24hourClock, expectedText) => {
    jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock }]);

    expect(formatTime(time)).toBe(expectedText);
});
