import type { ReactElement } from 'react';

import { PrintSheet } from '@/components/print/PrintSheet';
import type { Creation } from '@/domain/records';
import { useCreation } from '@/hooks/creations/useCreations';

import { CreationActionsSheet } from './CreationActionsSheet';

export interface CreationSelection {
    /** The creation when it was selected. It fills the closing sheet after a deletion on another device. */
    creation: Creation;
    openSheet: 'actions' | 'print' | null;
}

interface CreationSheetsProps {
    selection: CreationSelection;
    onChange: (selection: CreationSelection) => void;
}

export function CreationSheets({ selection, onChange }: CreationSheetsProps): ReactElement {
    const currentCreation = useCreation(selection.creation.id);
    const creation = currentCreation ?? selection.creation;
    const openSheet = currentCreation ? selection.openSheet : null;
    const closeSheet = (): void => onChange({ creation, openSheet: null });

    return (
        <>
            <CreationActionsSheet
                isOpen={openSheet === 'actions'}
                onClose={closeSheet}
                creation={creation}
                onPrint={() => onChange({ creation, openSheet: 'print' })}
            />
            <PrintSheet
                isOpen={openSheet === 'print'}
                onClose={closeSheet}
                contentType={creation.type}
                pdfPath={`/creations/${creation.id}/pdf`}
                title={creation.approvedContent?.title ?? creation.title}
            />
        </>
    );
}
