import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Button, Chip, ChipWrap, Sheet } from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';

type App = [name: string, files: string, way?: 'zipFolder' | 'notBackup'];

const APPS: App[] = [
  ['Broccoli', '.broccoli-archive · .broccoli'],
  ['Chowdown', '.zip', 'zipFolder'],
  ['CookBook', '.zip (YAML) · .yml'],
  ['Cooklang', '.zip · .cook', 'zipFolder'],
  ['Cookmate', '.mcb · .xml'],
  ['Copy Me That', '.zip (HTML, YAML, TXT)'],
  ['Crouton', '.zip · .crumb'],
  ['Domestica', '.json'],
  ['Gourmet', '.grmt · .xml'],
  ['Living Cookbook', '.fdxz · .fdx', 'notBackup'],
  ['MasterCook', '.mz2 · .mx2 · .mxp'],
  ['Meal-Master', '.mmf · .txt'],
  ['Mealie', '.zip · .json', 'notBackup'],
  ['Mela', '.melarecipes · .melarecipe'],
  ['My Recipe Box', '.rtk · .csv'],
  ['Nextcloud Cookbook', '.zip', 'zipFolder'],
  ['Paprika', '.paprikarecipes'],
  ['Pepperplate', '.zip · .txt'],
  ['Plan to Eat', '.zip · .csv · .txt'],
  ['Recipe Keeper', '.zip'],
  ['RecipeSage', '.json (JSON-LD)'],
  ['Saffron', '.zip · .txt'],
  ['Tandoor', '.zip (Default)'],
];

type PartProps = { title: string; hint: string; children?: ReactElement };

function Part({ title, hint, children }: PartProps): ReactElement {
  return (
    <View style={{ gap: space.xs }}>
      <AppText role="heading" variant="strong">
        {title}
      </AppText>
      <AppText variant="small" color="secondary">
        {hint}
      </AppText>
      {children}
    </View>
  );
}

export function FileGuide({ onChooseFiles }: { onChooseFiles: () => void }): ReactElement {
  const t = useText();
  const [open, setOpen] = useState<App | null>(null);
  return (
    <>
      <Part title={t('exchange.apps')} hint={t('exchange.appsHint')}>
        <ChipWrap>
          {APPS.map((app) => (
            <Chip key={app[0]} label={app[0]} onPress={() => setOpen(app)} />
          ))}
        </ChipWrap>
      </Part>
      <Part title={t('exchange.elsewhere')} hint={t('exchange.elsewhereHint')} />
      {open && (
        <Sheet title={open[0]} onClose={() => setOpen(null)}>
          <AppText color="secondary">
            {t(`exchange.${open[2] ?? 'exportAs'}`, { app: open[0] })}
          </AppText>
          <AppText variant="strong" align="center">{`\u2066${open[1]}\u2069`}</AppText>
          <Button
            icon="folder-open-outline"
            label={t('exchange.chooseFiles')}
            onPress={() => {
              setOpen(null);
              onChooseFiles();
            }}
          />
        </Sheet>
      )}
    </>
  );
}
