import { answersTo, findAnswers, listLineNotes, suggestMentions } from '@cooking/core/comment';
import type { CreatorNote } from '@cooking/core/comment';
import type { Person } from '@cooking/core/profile';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import unionBy from 'lodash/unionBy';
import { useMyId } from '@/entities/session';
import { call } from '@/modules/firebase';
import { shownData } from '@/shared/components';
import { keptOnDevice } from '@/shared/query';
import { useSettled } from '@/shared/query/use-settled';
import { commentKeys } from '../api/comment-api';

const MOST_SUGGESTIONS = 8;
const MENTION_PAUSE_MS = 150;
const QUESTION_PAUSE_MS = 400;

/** People in the conversation come first, at once and offline too. Null asks for nobody. */
export function useMentionSuggestions(typed: string | null, present: readonly Person[]): Person[] {
  const myId = useMyId();
  const text = useSettled(typed, MENTION_PAUSE_MS);
  const { data } = useQuery({
    queryKey: commentKeys.mentions(text ?? ''),
    queryFn: text === null ? skipToken : () => call(suggestMentions, { text }),
    placeholderData: keepPreviousData,
  });
  if (typed === null) return [];
  return unionBy(present, data, 'id')
    .filter((person) => person.id !== myId && answersTo(person, typed))
    .slice(0, MOST_SUGGESTIONS);
}

/** The creator's answers to questions like the one being typed. */
export function useSimilarAnswers(postId: string, question: string): CreatorNote[] {
  const text = useSettled(question.trim(), QUESTION_PAUSE_MS);
  const { data } = useQuery({
    queryKey: commentKeys.thread(postId, 'answers', text),
    queryFn: () => (text ? call(findAnswers, { postId, text }) : []),
    placeholderData: keepPreviousData,
  });
  return (question && data) || [];
}

/** What the creator has said about one step or ingredient. It is kept for cooking offline. */
export function useLineNotes(postId: string, lineId: string): CreatorNote[] {
  const query = useQuery({
    queryKey: commentKeys.notes(postId),
    queryFn: () => call(listLineNotes, { postId }),
    ...keptOnDevice,
  });
  return shownData(query)?.filter((note) => note.lineId === lineId) ?? [];
}
