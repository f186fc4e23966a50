import { uniq } from 'es-toolkit/array';
import { lowerFirst, upperFirst } from 'es-toolkit/string';
import Shirt from 'lucide-react-native/icons/shirt';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { hasOutfitOffer, updatePage } from '@/domain/creations/pageEditing';
import type { Creation, Profile } from '@/domain/records';
import { useSavePages } from '@/hooks/creations/useSavePages';

/** Offers to override the default outfit on every page whose setting needs other clothes. */
export function OutfitOffer({ draft, profile }: { draft: Creation; profile: Profile }): ReactElement | null {
    const { t } = useTranslation();
    const savePages = useSavePages(draft.id);
    const offeredPages = draft.pages.filter((page) => hasOutfitOffer(page, profile));
    if (offeredPages.length === 0) return null;

    function acceptOffer(): void {
        savePages((pages) =>
            offeredPages.reduce(
                (result, { id, inferredOutfit }) =>
                    updatePage(result, id, { outfitOverride: inferredOutfit }),
                pages,
            ),
        );
    }

    return (
        <Banner
            tone="accent"
            icon={Shirt}
            title={t('chat.outline.outfitOfferTitle', { count: offeredPages.length })}
            message={t('chat.outline.outfitOfferMessage', {
                outfits: upperFirst(uniq(offeredPages.map((page) => page.inferredOutfit)).join('; ')),
                defaultOutfit: lowerFirst(profile.defaultOutfit ?? ''),
            })}
            action={{ label: t('chat.outline.outfitOfferAction'), onPress: acceptOffer }}
        />
    );
}
