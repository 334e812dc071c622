import { getDocumentAsync } from 'expo-document-picker';

export { files } from './files';

export type PickedFile = { name: string; size: number; uri: string };

/** Any type may be chosen, since phones know none for .paprikarecipes. Empty if the person cancels. */
export async function pickFiles(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({
    multiple: true,
    base64: false,
  });
  return (assets ?? []).map(({ name, size = 0, uri }) => ({ name, size, uri }));
}
