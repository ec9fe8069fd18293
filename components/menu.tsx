import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/data/icons';

import { ConfirmSheet } from './confirm-sheet';
import { IconButton } from './icon-button';
import { ListGroup, ListRow } from './list-row';
import { Sheet } from './sheet';

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
}

/** `false` stands for an item that does not apply, so a list can use `condition && item`. */
export type MenuItems = (MenuItem | false)[];

interface MenuSheetProps {
  title: string;
  items: MenuItems;
  onClose: () => void;
}

export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListGroup>
        {items.map(
          (item, index) =>
            item && (
              <ListRow
                key={index}
                title={item.label}
                icon={item.icon}
                color={item.isDestructive ? 'error' : undefined}
                trailing={null}
                onPress={() => {
                  onClose();
                  item.onPress();
                }}
              />
            ),
        )}
      </ListGroup>
    </Sheet>
  );
}

interface MenuButtonProps {
  items: MenuItems;
  /** Adds Delete as the last item, behind a confirmation. */
  deletion?: { title: string; message: string; onConfirm: () => Promise<unknown> } | false;
}

/** The three-dot button of a header. It renders nothing when no item applies. */
export function MenuButton({ items, deletion = false }: MenuButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);

  const deleteLabel = t('common.delete');
  const allItems: MenuItems = [
    ...items,
    deletion && {
      label: deleteLabel,
      icon: 'delete',
      isDestructive: true,
      onPress: () => setIsDeleting(true),
    },
  ];
  if (!allItems.some(Boolean)) return null;
  const title = t('common.moreActions');
  return (
    <>
      <IconButton icon="more-vert" label={title} onPress={() => setIsOpen(true)} />
      {isOpen && <MenuSheet title={title} items={allItems} onClose={() => setIsOpen(false)} />}
      {isDeleting && deletion && (
        <ConfirmSheet
          {...deletion}
          confirmLabel={deleteLabel}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}
