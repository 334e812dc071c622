import { hasMedia, type PostDraft } from '@cooking/core/publishing';
import type { ReactElement } from 'react';
import { useDraftFile } from '@/entities/publishing';
import { corners } from '@/shared/design';
import { Picture } from '@/widgets/picture';

export function DraftCover({ draft, width }: { draft: PostDraft; width: number }): ReactElement {
  const uri = useDraftFile(hasMedia(draft.project) ? draft.output?.media.thumbPath : undefined);
  return (
    <Picture
      path={null}
      uri={uri}
      style={{ width, height: (width * 4) / 3, borderRadius: corners.field }}
    />
  );
}
