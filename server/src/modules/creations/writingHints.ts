import type { WritingHint } from './creations.schemas.js';

const MAX_SENTENCE_WORD_COUNT = 20;

const FEELING =
    '(?:happy|calm|proud|fine|great|good|better|okay|ok|excited|relaxed|brave|fun|easy|' +
    'scared|scary|afraid|sad|upset|worried|nervous|angry)';
const ACTION_VERB =
    '(?:put|take|get|go|walk|sit|stand|wash|dry|rinse|spit|brush|rub|turn|open|close|pick|pour|eat|' +
    'drink|wipe|flush|pull|push|press|hang|pack|zip|tie|squeeze|throw|give|say|wave|wait|lie|climb|comb)';

const WORD_RULES: { code: WritingHint['code']; pattern: RegExp }[] = [
    {
        code: 'judging_word',
        pattern: /\b(?:(?:should|must)(?:n['’]t)?|ought to|naughty|(?:good|bad) (?:boy|girl|behaviou?r))\b/i,
    },
    { code: 'absolute_word', pattern: /\b(?:always|never)\b/i },
    {
        code: 'promised_feeling',
        pattern: new RegExp(
            String.raw`\b(?:will|won['’]t|[a-z]+['’]ll|going to) (?:not )?` +
                String.raw`(?:(?:be|feel|have) (?:so |very |really |lots of )?${FEELING}|love|enjoy|like|hurt)\b`,
            'i',
        ),
    },
    {
        code: 'masking_demand',
        pattern: new RegExp(
            String.raw`\b(?:eye contact|quiet hands|hands (?:quiet|still)|look(?:s|ing)? (?:\w+ ){1,3}in the eyes?|` +
                String.raw`(?:sit|sitting|stay|staying|keep|keeping|hold|holding)s? (?:very )?still|` +
                String.raw`(?:no|not|stops?|don['’]t) (?:stim(?:ming)?|flap(?:ping)?|rock(?:ing)?|fidget(?:ing)?|hum(?:ming)?))\b`,
            'i',
        ),
    },
];

/** A single quotation mark counts only at the edge of a word; inside one it is an apostrophe. */
const QUOTATION_PATTERN = /"[^"]*"|“[^”]*”|(?<!\p{L})['‘].*?['’](?!\p{L})/gu;
const SECOND_PERSON_PATTERN = /\b(?:you|your|yours|yourself)\b/i;
const ENGLISH_WORD_PATTERN = /\b(?:the|and|with|that|when|then|can)\b/i;
const SECOND_ACTION_PATTERN = new RegExp(
    String.raw`(?:(?<=\S )(?:and then|and|then)|(?<=[.;!])) (?:(?:I|he|she|they) )?${ACTION_VERB}(?:e?s)?\b(?= \w)|` +
        String.raw`(?<=\S )(?:and then|then) \w+|\band (?:rinse|spit|flush|wait|sit|dry)(?:e?s)?\b`,
    'i',
);

const sentenceSegmenter = new Intl.Segmenter('en', { granularity: 'sentence' });

function findLongSentence(text: string): string | undefined {
    return Array.from(sentenceSegmenter.segment(text), ({ segment }) => segment.trim()).find(
        (sentence) =>
            sentence.split(' ').length > MAX_SENTENCE_WORD_COUNT && ENGLISH_WORD_PATTERN.test(sentence),
    );
}

/** Returns at most one hint per code for the text of one page. Only English text gets hints. */
export function findWritingHints(pageText: string, creationType: 'story' | 'routine'): WritingHint[] {
    const text = pageText.replace(/\s+/g, ' ');
    const candidates: { code: WritingHint['code']; excerpt: string | undefined }[] = [
        ...WORD_RULES.map(({ code, pattern }) => ({ code, excerpt: pattern.exec(text)?.[0] })),
        {
            code: 'second_person',
            excerpt: SECOND_PERSON_PATTERN.exec(text.replace(QUOTATION_PATTERN, ' '))?.[0],
        },
        { code: 'long_sentence', excerpt: findLongSentence(text) },
        {
            code: 'multiple_actions',
            excerpt: creationType === 'routine' ? SECOND_ACTION_PATTERN.exec(text)?.[0] : undefined,
        },
    ];
    return candidates.flatMap(({ code, excerpt }) => (excerpt ? [{ code, excerpt: excerpt.trim() }] : []));
}
