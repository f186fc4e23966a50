import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useController, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { WorldItemDraft } from '@/domain/profileDraft';
import { useConfirmation } from '@/hooks/ui/useConfirmation';

import { createWorldItemSchema, type ProfileControl } from './profileFormSchema';

interface WorldItemEditorState {
    items: WorldItemDraft[];
    form: UseFormReturn<WorldItemDraft>;
    editedItem: WorldItemDraft | null;
    isOpen: boolean;
    /** Opens `item`, or a new item when it is null. */
    openItem: (item: WorldItemDraft | null) => void;
    closeItem: () => void;
    submitItem: (item: WorldItemDraft) => void;
    confirmDeletion: (item: WorldItemDraft) => Promise<void>;
}

/** Edits the `worldItems` field of the profile form. Nothing is stored until the profile is saved. */
export function useWorldItemEditor(control: ProfileControl): WorldItemEditorState {
    const { t } = useTranslation();
    const { value: items, onChange: setItems } = useController({ control, name: 'worldItems' }).field;
    const form = useForm({ resolver: zodResolver(createWorldItemSchema(t)) });
    const [editedItem, setEditedItem] = useState<WorldItemDraft | null>(null);
    const [isOpen, setIsOpen] = useState(false);
    const requestConfirmation = useConfirmation();
    const closeItem = (): void => setIsOpen(false);

    function openItem(item: WorldItemDraft | null): void {
        form.reset(item ?? { id: randomUUID(), kind: 'person', label: '', relation: '', photos: [] });
        setEditedItem(item);
        setIsOpen(true);
    }

    function submitItem(item: WorldItemDraft): void {
        const isListed = items.some(({ id }) => id === item.id);
        setItems(
            isListed
                ? items.map((listedItem) => (listedItem.id === item.id ? item : listedItem))
                : [...items, item],
        );
        closeItem();
    }

    async function confirmDeletion({ id, label }: WorldItemDraft): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: t('profile.world.deleteTitle'),
            message: t('profile.world.deleteMessage', { label }),
            confirmLabel: t('profile.world.deleteConfirm', { label }),
            isDestructive: true,
        });
        if (!isConfirmed) return;
        setItems(items.filter((item) => item.id !== id));
        closeItem();
    }

    return { items, form, editedItem, isOpen, openItem, closeItem, submitItem, confirmDeletion };
}
