// All that the first screens can do without, as one script in the web build. Expo loads at
// start-up whatever two `import()`s share, so a part is deferred by listing it here.

export { AnalyticsScreen } from '@/pages/analytics/ui/analytics-screen';
export { AvoidListScreen } from '@/pages/avoid-list/ui/avoid-list-screen';
export { BlockedScreen } from '@/pages/blocked/ui/blocked-screen';
export { BoostScreen } from '@/pages/boost/ui/boost-screen';
export { CameraScreen } from '@/pages/camera/ui/camera-screen';
export { ChatScreen } from '@/pages/chat/ui/chat-screen';
export { CommentSettingsScreen } from '@/pages/comment-settings/ui/comment-settings-screen';
export { CookModeScreen } from '@/pages/cook-mode/ui/cook-mode-screen';
export { CollectionScreen } from '@/pages/cookbook/ui/collection-screen';
export { CookbookScreen } from '@/pages/cookbook/ui/cookbook-screen';
export { CreateScreen } from '@/pages/create/ui/create-screen';
export { EditPostScreen } from '@/pages/edit-post/ui/edit-post-screen';
export { EditProfileScreen } from '@/pages/edit-profile/ui/edit-profile-screen';
export { EditRecipeScreen } from '@/pages/edit-recipe/ui/edit-recipe-screen';
export { NewRecipeScreen } from '@/pages/edit-recipe/ui/new-recipe-screen';
export { EditorScreen } from '@/pages/editor/ui/editor-screen';
export { ExportScreen } from '@/pages/export/ui/export-screen';
export { FollowersScreen, FollowingScreen } from '@/pages/follows/ui/follows-screen';
export { GoLiveScreen } from '@/pages/go-live/ui/go-live-screen';
export { ImportScreen } from '@/pages/import/ui/import-screen';
export { InboxScreen } from '@/pages/inbox/ui/inbox-screen';
export { LikedScreen } from '@/pages/liked/ui/liked-screen';
export { LiveScreen } from '@/pages/live/ui/live-screen';
export { NotificationSettingsScreen } from '@/pages/notification-settings/ui/notification-settings-screen';
export { PantryScreen } from '@/pages/pantry/ui/pantry-screen';
export { ProfileScreen } from '@/pages/profile/ui/profile-screen';
export { PublishScreen } from '@/pages/publish/ui/publish-screen';
export { QuestionsScreen } from '@/pages/questions/ui/questions-screen';
export { RecipeScreen } from '@/pages/recipe/ui/recipe-screen';
export { SearchScreen } from '@/pages/search/ui/search-screen';
export { DeleteAccountScreen } from '@/pages/settings/ui/delete-account-screen';
export { InterestsScreen } from '@/pages/settings/ui/interests-screen';
export { SettingsScreen } from '@/pages/settings/ui/settings-screen';
export { SuspendedScreen } from '@/pages/shell/ui/suspended-screen';
export { ShoppingListScreen } from '@/pages/shopping-list/ui/shopping-list-screen';
export { ArchiveScreen } from '@/pages/stories/ui/archive-screen';
export { StoriesScreen } from '@/pages/stories/ui/stories-screen';
export { WalletScreen } from '@/pages/wallet/ui/wallet-screen';

export { DraggableSheet } from '@/shared/components/draggable-sheet';
export { Findings } from '@/widgets/avoid-warning/findings';
export { OrganiseSheet } from '@/widgets/collections';
export { ThreadSheet } from '@/widgets/comment-thread';
export { GiftSheet } from '@/widgets/gift-tray/gift-sheet';
export { ShareChoices } from '@/widgets/share/share-choices';
export { TimersSheet } from '@/widgets/timers/timers-sheet';

export * as exchange from '@cooking/core/exchange';
