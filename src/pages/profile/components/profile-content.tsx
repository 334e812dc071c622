import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ProfileView } from '@/entities/profile';
import { useFollow } from '@/entities/relation';
import { SectionTabs } from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import type { Fetched } from '@/shared/query';
import { CookbookTab } from '@/widgets/cookbook-tab';
import { PostGrid } from './post-grid';
import { ProfileSummary } from './profile-summary';

const SECTIONS = ['posts', 'recipes', 'cookbook'] as const;

export function ProfileContent({ view }: { view: Fetched<ProfileView> }): ReactElement {
  const t = useText();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('posts');
  const { profile, standing, fetchedAt } = view;
  const person = { ...profile, followed: standing.follows, fetchedAt };
  const { confirmed } = useFollow(person);

  const header = (
    <View style={{ marginBottom: space.xs }}>
      <ProfileSummary person={person} standing={standing} />
      <SectionTabs
        sections={SECTIONS}
        nameOf={(name) => t(name === 'cookbook' ? 'cookbook.title' : `profile.${name}`)}
        value={section}
        onChange={setSection}
      />
    </View>
  );

  // Following someone can bring more of their collections into view.
  if (section === 'cookbook')
    return <CookbookTab key={String(confirmed)} ownerId={profile.id} header={header} />;
  return <PostGrid view={view} recipesOnly={section === 'recipes'} header={header} />;
}
