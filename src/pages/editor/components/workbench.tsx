import { isPastTheEnd, totalSec } from '@cooking/core/editing';
import type { PostDraft } from '@cooking/core/publishing';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRendering } from '@/entities/editing';
import { Button, ErrorText, ScreenHeader, SectionTabs } from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { LookChoices } from '@/widgets/look-choices';
import { ClipTool } from './clip-tool';
import { CoverTool } from './cover-tool';
import { PhotoTool } from './photo-tool';
import { PhotoPreview, VideoPreview } from './preview';
import { RenderStatus } from './render-status';
import { TextTool } from './text-tool';

const VIDEO_TOOLS = ['clips', 'style', 'text', 'cover'] as const;
const PHOTO_TOOLS = ['photos', 'style', 'text'] as const;
type Tool = (typeof VIDEO_TOOLS | typeof PHOTO_TOOLS)[number];

export function Workbench({ draft }: { draft: PostDraft }): ReactElement {
  const t = useText();
  const insets = useSafeAreaInsets();
  const rendering = useRendering(draft);
  const { clips, photos } = draft.project;
  const isVideo = clips.length > 0;
  const tools = isVideo ? VIDEO_TOOLS : PHOTO_TOOLS;
  const [tool, setTool] = useState<Tool>(tools[0]);
  const [chosen, choose] = useState(0);
  const selection = { draft, index: Math.min(chosen, clips.length + photos.length - 1) };
  const losesCaption =
    isVideo && draft.decor.texts.some((text) => isPastTheEnd(text, totalSec(clips)));

  return (
    <>
      <ScreenHeader
        title={t('common.edit')}
        rounded={false}
        actions={
          <Button
            compact
            label={t('create.next')}
            disabled={rendering.state !== 'done'}
            onPress={() => router.push(routes.publish(draft.id))}
          />
        }
      />
      <View style={{ flex: 5 }}>
        {isVideo ? <VideoPreview {...selection} /> : <PhotoPreview {...selection} />}
        <RenderStatus rendering={rendering} />
      </View>
      <SectionTabs<Tool>
        sections={tools}
        nameOf={(name) => t(`create.tool-${name}`)}
        value={tool}
        onChange={setTool}
      />
      <View style={{ flex: 3, marginBottom: insets.bottom }}>
        <ScrollView
          key={tool}
          contentContainerStyle={{
            gap: space.xs,
            paddingHorizontal: space.lg,
            paddingVertical: space.sm,
          }}
        >
          {losesCaption && <ErrorText>{t('create.captionPastEnd')}</ErrorText>}
          {tool === 'clips' && <ClipTool {...selection} onChoose={choose} />}
          {tool === 'photos' && <PhotoTool {...selection} onChoose={choose} />}
          {tool === 'style' && <LookChoices draft={draft} withMusic={isVideo} />}
          {tool === 'text' && <TextTool draft={draft} />}
          {tool === 'cover' && <CoverTool draft={draft} />}
        </ScrollView>
      </View>
    </>
  );
}
