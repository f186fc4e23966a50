import { upperFirst } from 'es-toolkit/string';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { PictureTile } from '@/components/ui/PictureTile';
import { Text } from '@/components/ui/Text';
import { TileGrid } from '@/components/ui/TileGrid';
import limits from '@/generated/limits.json';

import { AddTile } from './AddTile';
import type { ProfileControl } from './profileFormSchema';
import { useWorldItemEditor } from './useWorldItemEditor';
import { WORLD_ITEM_ICONS } from './worldItemIcons';
import { WorldItemSheet } from './WorldItemSheet';

export function WorldSection({ control }: { control: ProfileControl }): ReactElement {
    const { t } = useTranslation();
    const editor = useWorldItemEditor(control);
    const isAtLimit = editor.items.length >= limits.worldItemMaxCount;

    return (
        <View className="gap-3">
            <WorldHeading control={control} />
            <TileGrid minTileWidth={84}>
                {editor.items.map((item) => (
                    <PictureTile
                        key={item.id}
                        label={item.label}
                        caption={upperFirst(item.relation) || t(`profile.world.kinds.${item.kind}.name`)}
                        accessibilityLabel={t('profile.world.edit', { label: item.label })}
                        onPress={() => editor.openItem(item)}
                    >
                        <MediaImage
                            {...item.photos[0]}
                            placeholder={{ icon: WORLD_ITEM_ICONS[item.kind], tone: 'muted' }}
                            className="flex-1"
                        />
                    </PictureTile>
                ))}
                {!isAtLimit && (
                    <AddTile
                        icon={Plus}
                        accessibilityLabel={t('profile.world.add')}
                        onPress={() => editor.openItem(null)}
                        className="aspect-square w-full"
                    />
                )}
            </TileGrid>
            {isAtLimit && <Text variant="caption">{t('errors.world_item_limit_exceeded', limits)}</Text>}
            <WorldItemSheet
                isOpen={editor.isOpen}
                onClose={editor.closeItem}
                form={editor.form}
                editedItem={editor.editedItem}
                onSubmit={editor.submitItem}
                onDelete={editor.confirmDeletion}
            />
        </View>
    );
}

function WorldHeading({ control }: { control: ProfileControl }): ReactElement {
    const { t } = useTranslation();
    const name = useWatch({ control, name: 'name' }).trim();
    return (
        <View>
            <Text variant="title" numberOfLines={2}>
                {name ? t('profile.world.title', { name }) : t('profile.world.titleWithoutName')}
            </Text>
            <Text variant="secondary">{t('profile.world.description')}</Text>
        </View>
    );
}
