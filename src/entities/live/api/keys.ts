export const liveKeys = {
  lists: ['live', 'list'],
  list: (hostId: string | null): unknown[] => ['live', 'list', hostId],
  one: (liveId: string): string[] => ['live', 'one', liveId],
  beat: (visitId: string): string[] => ['live', 'beat', visitId],
  permission: ['live', 'permission'],
};
