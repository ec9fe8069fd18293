import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/data/icons';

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
          (item) =>
            item && (
              <ListRow
                key={item.label}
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

/** The three-dot button of a header. It renders nothing when no item applies. */
export function MenuButton({ items }: { items: MenuItems }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  if (!items.some(Boolean)) return null;
  const title = t('common.moreActions');
  return (
    <>
      <IconButton icon="more-vert" label={title} onPress={() => setIsOpen(true)} />
      {isOpen && <MenuSheet title={title} items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}
