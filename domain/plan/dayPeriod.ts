export function getDayPeriod(date: Date): 'morning' | 'afternoon' | 'evening' {
    const hour = date.getHours();
    if (hour < 12) return 'morning';
    return hour < 18 ? 'afternoon' : 'evening';
}
