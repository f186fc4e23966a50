import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportSheet } from '@/components/report/ReportSheet';
import type { SheetProps } from '@/components/ui/Sheet';
import { TimerSheet } from '@/components/ui/TimerSheet';
import { updatePage } from '@/domain/creations/pageEditing';
import type { Creation, Page, Profile } from '@/domain/records';
import { useSavePages } from '@/hooks/creations/useSavePages';

import type { OpenPageSheet, PageSheetName } from '../pageSheet';
import { PageActionsSheet } from './PageActionsSheet';
import { PagePhotoSheet, PageVideoSheet } from './PageMediaSheets';
import { PageOutfitSheet } from './PageOutfitSheet';
import { PictureSheet } from './PictureSheet';
import { SceneSheet } from './SceneSheet';

interface PageSheetsProps {
    creation: Creation;
    page: Page;
    profile: Profile;
    openSheetName: PageSheetName | null;
    openSheet: OpenPageSheet;
}

export function PageSheets({
    creation,
    page,
    profile,
    openSheetName,
    openSheet,
}: PageSheetsProps): ReactElement {
    const { t } = useTranslation();
    const savePages = useSavePages(creation.id);
    const isDraft = creation.status === 'drafting';
    const pageProps = { page, pageLabel: t(`editor.${creation.type}.pageLabel`, { number: page.order + 1 }) };

    function getSheetProps(sheetName: PageSheetName): SheetProps {
        return { isOpen: sheetName === openSheetName, onClose: () => openSheet(page.id, null) };
    }

    function saveTimer(timerSeconds: number | null): void {
        openSheet(page.id, null);
        savePages((pages) => updatePage(pages, page.id, { timerSeconds }));
    }

    return (
        <>
            <PageActionsSheet
                {...getSheetProps('actions')}
                {...pageProps}
                creation={creation}
                openSheet={openSheet}
            />
            <PictureSheet {...getSheetProps('picture')} {...pageProps} openSheet={openSheet} />
            <SceneSheet {...getSheetProps('scene')} {...pageProps} isDraft={isDraft} />
            <PageOutfitSheet
                {...getSheetProps('outfit')}
                {...pageProps}
                profile={profile}
                isDraft={isDraft}
            />
            <PagePhotoSheet {...getSheetProps('photo')} page={page} />
            <PageVideoSheet {...getSheetProps('video')} page={page} />
            <TimerSheet {...getSheetProps('timer')} timerSeconds={page.timerSeconds} onSelect={saveTimer} />
            <ReportSheet
                key={page.id}
                {...getSheetProps('report')}
                subject={{ creationId: creation.id, pageId: page.id }}
            />
        </>
    );
}
