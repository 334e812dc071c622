import { translate as t } from '@/shared/i18n';

const showing = (key, id?) => () => ({ id, shows: t(key) });
const ofAuthor = (shows) => (post) => ({ id: post.authorId, shows });
const ofRecipe = (shows) => (post) => ({ id: post.recipe.id, shows });

/** For each route, given a demo post of someone whom I follow: its id, and words that it shows. */
export const expectedScreens = {
  '/[...unknown]': showing('common.unavailable', 'nowhere'),
  '/post/[id]': (post) => ({ id: post.id, shows: new RegExp(post.recipe.title) }),

  '/profile': showing('profile.edit'),
  '/edit-profile': showing('profile.changePhoto'),
  '/cook/[id]': (post) => ({ id: post.authorId, shows: post.author.displayName }),
  '/cook/[id]/followers': ofAuthor(/^(Unf|F)ollow .*@/),
  '/cook/[id]/following': ofAuthor(/^(Unf|F)ollow .*@/),
  '/settings': showing('settings.theme'),
  '/blocked': showing('profile.noBlocked'),

  '/recipe/[id]': ofRecipe(t('recipe.ingredients')),
  '/recipe/[id]/cook': ofRecipe(/^Step 1 of/),
  '/recipe/[id]/edit': ofRecipe(t('recipe.onlyAuthor')),
  '/new-recipe': showing('recipe.title'),

  '/cookbook': showing('cookbook.title'),
  '/collection/[id]': showing('common.unavailable', 'missing'),
  '/shopping-list': showing('shopping.empty'),
  '/import': showing('exchange.chooseFiles'),
  '/export': showing('exchange.exportHeading'),

  '/wallet': showing('wallet.entry-gift_received'),
  '/analytics': showing('analytics.topVideos'),
  '/boost/[postId]': (post) => ({ id: post.id, shows: t('boost.error-boost-not-mine') }),

  '/search': showing('search.cuisines'),
  '/pantry': showing('search.everydayFoods'),
  '/avoid-list': showing('search.allergens'),

  '/create': showing('create.noDrafts'),
  '/camera': showing('create.record'),
  '/draft/[id]': showing('create.draftGone', 'missing'),
  '/draft/[id]/publish': showing('create.attachRecipe', 'missing'),
  '/post-recipe': showing('create.attachRecipe'),
  '/edit-post/[id]': (post) => ({ id: post.id, shows: t('common.unavailable') }),
  '/stories/[id]': showing('create.storyGone', 'missing'),
  '/story-archive': showing('create.noStories'),
  '/interests': showing('settings.interests'),
  '/delete-account': showing('settings.deleteAccount'),

  '/go-live': showing('live.goLive'),
  '/live/[id]': showing('common.unavailable', 'missing'),

  '/liked': showing('reaction.liked'),
  '/questions': showing('comment.queue'),
  '/comment-settings': showing('comment.filteredWords'),
  '/inbox': showing('notification.empty'),
  '/chat/[friendId]': (post) => ({ id: post.authorId, shows: post.author.displayName }),
  '/notification-settings': showing('notification.settingsHint'),
};
