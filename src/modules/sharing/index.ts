import { Share } from 'react-native';

/** False if the person cancelled, which Android does not tell. */
export async function shareText(text: string): Promise<boolean> {
  return (await Share.share({ message: text })).action === Share.sharedAction;
}
