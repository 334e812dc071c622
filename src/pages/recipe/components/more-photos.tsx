import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Sheet, Tappable } from '@/shared/components';
import { corners, space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { Picture } from '@/widgets/picture';
import { RecipeSection } from './recipe-section';

const THUMBNAIL = { width: 88, height: 88, borderRadius: corners.field };

export function MorePhotos({ paths = [] }: { paths?: string[] }): ReactElement | null {
  const t = useText();
  const [openPath, setOpenPath] = useState<string | null>(null);
  if (paths.length === 0) return null;
  return (
    <RecipeSection title={t('recipe.morePhotos')}>
      <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap: space.sm }}>
        {paths.map((path, index) => (
          <Tappable
            key={path}
            label={t('recipe.photoNumber', { number: index + 2 })}
            onPress={() => setOpenPath(path)}
          >
            <Picture path={path} style={THUMBNAIL} />
          </Tappable>
        ))}
      </View>
      {openPath !== null && (
        <Sheet title={t('recipe.photo')} onClose={() => setOpenPath(null)}>
          <Picture
            path={openPath}
            fit="contain"
            style={{ aspectRatio: 3 / 4, borderRadius: corners.card }}
          />
        </Sheet>
      )}
    </RecipeSection>
  );
}
