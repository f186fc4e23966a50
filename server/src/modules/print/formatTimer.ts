import { formatDuration } from 'date-fns';

export function formatTimer(timerSeconds: number): string {
    return formatDuration({ minutes: Math.floor(timerSeconds / 60), seconds: timerSeconds % 60 });
}
