import { isRefusal, type Refusal } from '@cooking/core/contract';
import { checkGiftTarget, sendGift, type GiftTarget, type GiftType } from '@cooking/core/gift';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { withRequestId } from '@/entities/wallet';
import { call } from '@/modules/firebase';

/** Why no gift can go to a post or a live, once the server has said so. */
export function useGiftRefusal(target: GiftTarget): Refusal<string> | null {
  const { error } = useQuery({
    queryKey: ['gift', 'target', target],
    queryFn: () => call(checkGiftTarget, target),
    gcTime: 0,
  });
  return isRefusal(error) ? error : null;
}

/** Payments never wait in the outbox: offline, they fail. */
export function useSendGift(target: GiftTarget): UseMutationResult<null, Error, GiftType> {
  return useMutation({
    mutationFn: (giftType) =>
      withRequestId(`gift/${target.id}/${giftType}`, (id) =>
        call(sendGift, { id, giftType, target }),
      ),
  });
}
