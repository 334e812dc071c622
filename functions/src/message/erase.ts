import { removeIfUnused } from '../media/remove';
import { signalInbox } from '../notification/store';
import { deleteRows, drain } from '../shared/drain';
import { db } from '../shared/firebase';
import { conversations } from './store';

/** Removes a person's conversations whole, with their photos: half of one could not be opened. */
export async function eraseMessagesOf(userId: string): Promise<void> {
  await drain(conversations.where('memberIds', 'array-contains', userId), async (rows) => {
    for (const row of rows) {
      await drain(row.ref.collection('messages'), async (messages) => {
        const photoPaths = messages.flatMap((message): string[] => message.get('photoPath') ?? []);
        await Promise.all(photoPaths.map(removeIfUnused));
        await deleteRows(messages);
      });
      const batch = db.batch().delete(row.ref);
      const memberIds: string[] = row.get('memberIds');
      for (const id of memberIds) if (id !== userId) signalInbox(batch, id, 'ties');
      await batch.commit();
    }
  });
  for (const field of ['fromId', 'toId'])
    await drain(db.collection('typing').where(field, '==', userId));
}
