type Query = Record<string, string | number | undefined>;

function withQuery(path: string, query: Query = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

type SearchLink = Partial<Record<'text' | 'with' | 'cuisine' | 'diet', string>>;

export const routes = {
  home: '/',
  signIn: '/sign-in',
  settings: '/settings',
  interests: '/interests',
  deleteAccount: '/delete-account',
  blocked: '/blocked',
  editProfile: '/edit-profile',
  person: (id: string): string => `/cook/${id}`,
  follows: (id: string, side: string): string => `/cook/${id}/${side}`,
  post: (id: string, query?: { comment?: string }): string => withQuery(`/post/${id}`, query),

  recipe: (id: string): string => `/recipe/${id}`,
  cookMode: (id: string, query?: { times?: number }): string =>
    withQuery(`/recipe/${id}/cook`, query),
  newRecipe: '/new-recipe',
  editRecipe: (id: string): string => `/recipe/${id}/edit`,

  cookbook: '/cookbook',
  collection: (id: string): string => `/collection/${id}`,
  shoppingList: '/shopping-list',
  importRecipes: '/import',
  exportRecipes: '/export',

  search: (query?: SearchLink): string => withQuery('/search', query),
  pantry: '/pantry',
  avoidList: '/avoid-list',

  liked: '/liked',
  questions: '/questions',
  commentSettings: '/comment-settings',
  inbox: '/inbox',
  chat: (friendId: string): string => `/chat/${friendId}`,
  notificationSettings: '/notification-settings',

  create: '/create',
  camera: (query?: { remix?: string; mode?: string; draft?: string }): string =>
    withQuery('/camera', query),
  editor: (draftId: string): string => `/draft/${draftId}`,
  publish: (draftId: string): string => `/draft/${draftId}/publish`,
  postRecipe: '/post-recipe',
  stories: (authorId: string): string => `/stories/${authorId}`,
  storyArchive: '/story-archive',
  editPost: (id: string): string => `/edit-post/${id}`,

  wallet: '/wallet',
  analytics: '/analytics',
  boost: (postId: string): string => `/boost/${postId}`,

  goLive: '/go-live',
  live: (id: string): string => `/live/${id}`,
};
