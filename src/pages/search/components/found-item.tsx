import { faceOfPost } from '@cooking/core/cookbook';
import type { ExclusionFinding, Found, SearchGroup } from '@cooking/core/search';
import type { ReactElement } from 'react';
import { useLanguage, useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import type { Fetched } from '@/shared/query';
import { FollowButton, PersonRow } from '@/widgets/person';
import { SaveButton } from '@/widgets/save';
import { reasonText } from '@/widgets/search-filters';
import { leftOutText } from '../model/left-out-text';
import { DishRow } from './dish-row';

type FoundItemProps = {
  found: Fetched<Found> & { findings?: ExclusionFinding[] };
  group: SearchGroup;
  onOpen: (route: string) => void;
};

export function FoundItem({ found, group, onOpen }: FoundItemProps): ReactElement {
  const t = useText();
  const language = useLanguage();
  const { person, followed, post, reasons, missing, leftOut, fetchedAt } = found;
  if (!post) {
    const details = [leftOutText(t, leftOut), reasonText(t, language, reasons)];
    return (
      <PersonRow
        person={person}
        detail={details.filter(Boolean).join(' · ')}
        end={<FollowButton person={{ ...person, followed: followed === true, fetchedAt }} />}
        onPress={() => onOpen(routes.person(person.id))}
      />
    );
  }
  const { recipe } = post;
  const opensRecipe = group === 'recipes' && recipe;
  return (
    <DishRow
      title={recipe?.title ?? (post.caption || t('profile.post'))}
      byline={person.displayName}
      picture={{ path: post.thumbPath }}
      videoSec={opensRecipe ? null : post.durationSec}
      recipe={recipe}
      reasons={reasons}
      missing={missing}
      leftOut={leftOut}
      findings={found.findings}
      end={<SaveButton key={post.id} subject={faceOfPost(post, person)} />}
      onPress={() => onOpen(opensRecipe ? routes.recipe(recipe.id) : routes.post(post.id))}
    />
  );
}
