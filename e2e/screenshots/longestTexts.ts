/** 40 characters, the limit of a name. */
export const LONGEST_NAME = 'Maximiliana Featherstonehaugh-Wellington';

/** 100 characters, the limit of a title. */
export const LONGEST_TITLE =
    'Take the number 14 bus to the library with Grandma and give back all the books about steam railroads';
