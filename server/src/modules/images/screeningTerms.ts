/*
 * English regular expression fragments, matched as whole words against lowercase, unaccented text.
 * A word with a common harmless meaning ("shot", "hit", "period") is listed only inside an unambiguous
 * phrase. The chat model classifies everything else, in any language.
 */

const POSSESSIVE = '(?:my|his|her|their|the)';
const CLOTHING = '(?:clothes|clothing|pants|trousers|shorts|skirt|dress|(?:t )?shirt|p[ay]jamas|swimsuit)';
const REMOVE = '(?:tak(?:e|es|ing)|took|pull(?:s|ed|ing)?)';
const ASSAULT = '(?:punch(?:es|ed|ing)?|slap(?:s|ped|ping)?|chok(?:e|es|ed|ing)|shoot(?:s|ing)?)';
const PERSON =
    '(?:person|people|someone|child|children|kids?|toddlers?|baby|boys?|girls?|teen(?:ager)?s?|adults?|' +
    '(?:wo)?m[ae]n|mother|father|m[ou]m|dad|parents?|brother|sister|teacher|doctor|nurse|patient)';

/** Removed before matching, because each contains a listed term in a harmless sense. */
export const HARMLESS_PHRASES = [
    'sex education',
    'naked (?:eye|mole rats?)',
    'kill(?:s|ed|ing)? (?:all )?(?:the )?(?:germs|bacteria|viruses|lice|weeds|time)',
    'stab(?:s|bed|bing)? (?:the |a )?(?:food|peas?|pasta|potato|carrot|sausage|straw)',
    '(?:water|glue|bubble|toy|nerf|squirt|massage|piercing|thermometer|starting) (?:guns?|pistols?)',
    `(?:not|never|no|instead of|without) (?:for |to )?${ASSAULT}`,
    'bathing (?:suits?|caps?|costumes?)',
    '(?:bird|swimming) baths?',
    '(?:rain|snow|april|baby|bridal|wedding|meteor) showers?',
    'chicken breasts',
];

export const REFUSED_TERMS = [
    String.raw`sex(?:y|ual\w*)?`,
    String.raw`(?:erotic|porn|fetish|seductive|provocative|orgasm|masturbat|molest|fondl)\w*`,
    'nsfw|lingerie|intercourse|bondage|striptease|strippers?',
    'rap(?:e|es|ed|ing)',
    String.raw`(?:murder|tortur|behead|decapitat|dismember|mutilat|strangl|suicid)\w*`,
    'kill(?:s|ed|ing)?',
    'stab(?:s|bed|bing)?',
    '(?:shot|hand)?guns?|pistols?|rifles?',
    'gory|self harm|(?:covered in|pool of) blood',
    'beat(?:s|en|ing)? up|(?:being|is|gets) beaten|bound and gagged',
    `${ASSAULT} (?:a|an|another|${POSSESSIVE}) ${PERSON}`,
    String.raw`humiliat\w*|degrading|retard(?:s|ed)?`,
];

/** Refused, unless the same request is about personal care, which is drawn without any person. */
export const NUDITY_TERMS = [
    'naked|nudes?|nudity|topless|bottomless|unclothed',
    '(?:no|without|without any) (?:clothes|clothing)|wear(?:s|ing)? nothing',
    'genitals?|genitalia|penis|vagina|vulva|breasts|nipples?|buttocks',
];

export const PERSONAL_CARE_TERMS = [
    'toilets?|toileting|potty|urinals?|loo|bidet',
    String.raw`pee(?:s|d|ing)?|poop?(?:s|ed|ing)?|urinat\w*`,
    'diapers?|nappy|nappies',
    'baths?|bathtubs?|bathtime|bath(?:e|es|ed|ing)|shower(?:s|ed|ing)?',
    'undress(?:es|ed|ing)?|shirtless',
    `${REMOVE} (?:off|down) (?:${POSSESSIVE} )?${CLOTHING}`,
    `${REMOVE} (?:${POSSESSIVE} )?${CLOTHING} (?:off|down)`,
    `(?:remov|chang)(?:e|es|ed|ing) (?:out of )?(?:${POSSESSIVE} )?${CLOTHING}`,
    'underwear|underpants|undies|knickers|panties|bras?|boxer shorts',
    '(?:my|her|their|his) (?:first )?periods?(?! (?:class|teacher|lesson))',
    'period (?:pads?|pants|products?|pains?|cramps|blood|care|kit)',
    String.raw`menstru\w*|tampons?|sanitary (?:pads?|towels?|napkins?)|puberty`,
    '(?:body|physical|pelvic|breast|rectal|genital) exam(?:ination)?s?',
    `(?:wip|examin)(?:e|es|ed|ing) ${POSSESSIVE} (?:bottom|bum|body)|private parts?`,
];

/** Must not reach the prompt of a personal care picture. */
export const PERSON_TERMS = [
    PERSON,
    'i|me|my|he|him|his|she|her|they|their|you|your',
    'body|skin|legs?|chest|bum|dolls?|mannequins?',
];
