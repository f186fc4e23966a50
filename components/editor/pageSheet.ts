export type PageSheetName =
    'actions' | 'picture' | 'scene' | 'outfit' | 'photo' | 'video' | 'timer' | 'report';

/** Opens one of a page's sheets and closes any other; null closes them all. */
export type OpenPageSheet = (pageId: string, sheetName: PageSheetName | null) => void;
