import { router } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { IconButton, MenuRow, Sheet } from '@/shared/components';
import { useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';

const LINKS = [
  { icon: 'create-outline', label: 'cookbook.write', route: routes.newRecipe },
  { icon: 'download-outline', label: 'cookbook.import', route: routes.importRecipes },
  { icon: 'share-outline', label: 'cookbook.export', route: routes.exportRecipes },
] as const;

export const CookbookMenu = memo(function CookbookMenu(): ReactElement {
  const t = useText();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="cart-outline"
        label={t('shopping.title')}
        onPress={() => router.push(routes.shoppingList)}
      />
      <IconButton
        icon="add"
        size={28}
        label={t('cookbook.write')}
        onPress={() => router.push(routes.newRecipe)}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreOptions')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('cookbook.title')} onClose={() => setOpen(false)}>
          {LINKS.map(({ icon, label, route }) => (
            <MenuRow
              key={route}
              role="link"
              icon={icon}
              label={t(label)}
              onPress={() => {
                setOpen(false);
                router.push(route);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
});
