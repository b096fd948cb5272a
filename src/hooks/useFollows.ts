import {
  type Follow,
  type FollowTarget,
  getFollowId,
  MAX_FOLLOW_LABEL_LENGTH,
} from '@rafters/domain/account/follows';
import { truncateText } from '@rafters/domain/text/formatText';
import { useCallback, useMemo } from 'react';

import { showToast } from '@/store/toastStore';

import { useAccountContent } from './useAccountContent';
import { useAccountWriter } from './useAccountWriter';

export interface FollowActions {
  follows: Follow[];
  isFollowed: (target: Pick<Follow, 'kind' | 'ref'>) => boolean;
  /** Not for adding a `zip` or a `symbol`, which only their callable functions create. */
  setFollowed: (target: FollowTarget, isFollowed: boolean) => void;
  /** Removes `follow` and offers to undo it, by `restore` where the app cannot create that kind. */
  removeWithUndo: (follow: Follow, restore?: () => void) => void;
}

export function useFollows(): FollowActions {
  const { follows } = useAccountContent();
  const write = useAccountWriter();
  const followIds = useMemo(() => new Set(follows.map((follow) => follow.id)), [follows]);

  const isFollowed = useCallback<FollowActions['isFollowed']>(
    (target) => followIds.has(getFollowId(target)),
    [followIds],
  );

  const setFollowed = useCallback<FollowActions['setFollowed']>(
    ({ kind, ref, label }, shouldFollow) => {
      const follow = {
        id: getFollowId({ kind, ref }),
        kind,
        ref,
        label: truncateText(label, MAX_FOLLOW_LABEL_LENGTH),
        sort: Date.now(),
      };
      void write((database) =>
        shouldFollow ? database.addFollow(follow) : database.deleteFollow(follow.id),
      );
    },
    [write],
  );

  const removeWithUndo = useCallback<FollowActions['removeWithUndo']>(
    (follow, restore = () => void write((database) => database.addFollow(follow))) => {
      void write((database) => database.deleteFollow(follow.id)).then((isSaved) => {
        if (isSaved)
          showToast({
            message: `Removed ${follow.label}`,
            action: { label: 'Undo', onPress: restore },
          });
      });
    },
    [write],
  );

  return { follows, isFollowed, setFollowed, removeWithUndo };
}
