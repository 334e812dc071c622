/** Who asks, by how they stand to a document's owner. Each role's name is also its user's id. */
export const ROLES = [
  'signedOut',
  'stranger',
  'follower',
  'friend',
  // The second person whom a document names, such as the other member of a conversation.
  'partner',
  'blocked',
  'blocker',
  'suspended',
  'owner',
] as const;
export type Role = (typeof ROLES)[number];

/** Those who are blocked or suspended are friends, so that nothing else keeps them out. */
const FRIENDS: Role[] = ['friend', 'partner', 'blocked', 'blocker', 'suspended'];

const TIES = [
  ...FRIENDS.flatMap((role) => [`follows/${role}_owner`, `follows/owner_${role}`]),
  'follows/follower_owner',
  'blocks/owner_blocked',
  'blocks/blocker_owner',
  'lockouts/suspended',
];

/** The documents that make each role what it is. */
export const CAST = Object.fromEntries([
  ...ROLES.map((role) => [`profiles/${role}`, { handle: role }]),
  ...TIES.map((path) => [path, {}]),
]);

/** The words of docs/data-model.md. */
export const AUDIENCES = {
  anyone: ['stranger', 'follower', 'friend', 'partner', 'owner'],
  friends: ['friend', 'partner', 'owner'],
  // The matrix's post and live are for followers.
  audience: ['follower', 'friend', 'partner', 'owner'],
  both: ['partner', 'owner'],
  addressee: ['partner'],
  owner: ['owner'],
} satisfies Record<string, Role[]>;
export type Audience = keyof typeof AUDIENCES;
