import type { PostDraft } from '@cooking/core/publishing';

/** A draft, and which of its clips or photos is being worked on. */
export type Selection = { draft: PostDraft; index: number };

export type ToolProps = Selection & { onChoose: (index: number) => void };
