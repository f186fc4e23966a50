/** Flite arguments by voice name. Flite has four usable voices, so two more are made by changing the pitch. */
export const STOCK_VOICES = new Map([
    ['slt', ['-voice', 'slt']],
    ['rms', ['-voice', 'rms']],
    ['slt-high', ['-voice', 'slt', '--setf', 'int_f0_target_mean=240']],
    ['awb', ['-voice', 'awb']],
    ['awb-high', ['-voice', 'awb', '--setf', 'int_f0_target_mean=165']],
    ['kal16', ['-voice', 'kal16']],
]);

/** Every cloned voice sounds the same, at a pitch that no stock voice has. */
export const CLONED_VOICE_ARGUMENTS = ['-voice', 'slt', '--setf', 'int_f0_target_mean=145'];
