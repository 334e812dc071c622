import { EFFECTS, FILTERS, KEY_COLOURS, TRACKS } from '@cooking/core/editing';
import type { Effect, Filter, KeyColour, Track } from '@cooking/core/editing';
import { OVERLAYS, type Overlay } from '@cooking/core/post';
import type { PostDraft } from '@cooking/core/publishing';
import type { ReactElement } from 'react';
import { changeProject } from '@/entities/editing';
import { changeDraft } from '@/entities/publishing';
import { ChoiceChips } from '@/shared/components';
import { useText } from '@/shared/i18n';

type Choice = Filter | Effect | Overlay | Track | KeyColour | null;

/** A draft's filter, effect, overlay and music, which the camera and the editor both offer. */
export function LookChoices({
  draft,
  withMusic,
}: {
  draft: PostDraft;
  withMusic: boolean;
}): ReactElement {
  const t = useText();
  const { id, project, decor } = draft;
  const { remix } = project;
  const nameOf = (choice: Choice): string => t(`create.look-${choice ?? 'none'}`);
  return (
    <>
      {remix?.mode === 'greenscreen' && (
        <ChoiceChips<KeyColour>
          label={t('create.keyColour')}
          choices={KEY_COLOURS}
          nameOf={nameOf}
          value={remix.keyColour}
          onChange={(keyColour) => changeProject(id, { remix: { ...remix, keyColour } })}
        />
      )}
      <ChoiceChips<Filter | null>
        label={t('create.filter')}
        choices={[null, ...FILTERS]}
        nameOf={nameOf}
        value={project.filter}
        onChange={(filter) => changeProject(id, { filter })}
      />
      <ChoiceChips<Effect | null>
        label={t('create.effect')}
        choices={[null, ...EFFECTS]}
        nameOf={nameOf}
        value={project.effect}
        onChange={(effect) => changeProject(id, { effect })}
      />
      <ChoiceChips<Overlay | null>
        label={t('create.overlay')}
        choices={[null, ...OVERLAYS]}
        nameOf={nameOf}
        value={decor.overlay}
        onChange={(overlay) => changeDraft(id, { decor: { ...decor, overlay } })}
      />
      {withMusic && (
        <ChoiceChips<Track | null>
          label={t('create.music')}
          choices={[null, ...TRACKS]}
          nameOf={nameOf}
          value={project.music}
          onChange={(music) => changeProject(id, { music })}
        />
      )}
    </>
  );
}
