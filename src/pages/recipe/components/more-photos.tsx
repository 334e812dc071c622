import { photoPathsOf, photosOfStep, type RecipeContent } from '@cooking/core/recipe';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Sheet, Tappable } from '@/shared/components';
import { corners, space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { Picture } from '@/widgets/picture';
import { RecipeSection } from './recipe-section';

const THUMBNAIL = { width: 88, height: 88, borderRadius: corners.field };
const IN_STEP = { width: 240, height: 180, borderRadius: corners.field };

type PhotosProps = { recipe: RecipeContent; paths: string[]; size: typeof THUMBNAIL };

function Photos({ recipe, paths, size }: PhotosProps): ReactElement {
  const t = useText();
  const [openPath, setOpenPath] = useState<string | null>(null);
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap: space.sm }}>
      {paths.map((path) => (
        <Tappable
          key={path}
          label={t('recipe.photoNumber', { number: photoPathsOf(recipe).indexOf(path) + 1 })}
          onPress={() => setOpenPath(path)}
        >
          <Picture path={path} style={size} />
        </Tappable>
      ))}
      {openPath !== null && (
        <Sheet title={t('recipe.photo')} onClose={() => setOpenPath(null)}>
          <Picture
            path={openPath}
            fit="contain"
            style={{ aspectRatio: 3 / 4, borderRadius: corners.card }}
          />
        </Sheet>
      )}
    </View>
  );
}

type StepPhotosProps = { recipe: RecipeContent; stepId: string };

export function StepPhotos({ recipe, stepId }: StepPhotosProps): ReactElement | null {
  const paths = photosOfStep(recipe, stepId);
  if (paths.length === 0) return null;
  return (
    <View style={{ paddingVertical: space.sm }}>
      <Photos recipe={recipe} paths={paths} size={IN_STEP} />
    </View>
  );
}

/** Those that show neither at the top nor with a step. */
export function MorePhotos({ recipe }: { recipe: RecipeContent }): ReactElement | null {
  const t = useText();
  const paths = photosOfStep(recipe, null).filter((path) => path !== recipe.photoPath);
  if (paths.length === 0) return null;
  return (
    <RecipeSection title={t('recipe.morePhotos')}>
      <Photos recipe={recipe} paths={paths} size={THUMBNAIL} />
    </RecipeSection>
  );
}
