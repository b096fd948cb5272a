import { type Follow, getFollowsOfKind } from '@rafters/domain/account/follows';

import { useFollows } from '@/hooks/useFollows';
import { useServices } from '@/hooks/useServices';
import { getBackendFailure } from '@/services/backend';
import { playHaptic } from '@/services/haptics';
import { showToast } from '@/store/toastStore';

import { getLookupMessage, LOOKUP_KINDS, type LookupKindName } from './lookupKinds';

interface LookupFollows {
  follows: Follow[];
  /** Such as "3 of 10". */
  countLabel: string;
  /** Resolves to whether the follow was created. A toast reports a refusal. */
  addFollow: (ref: string) => Promise<boolean>;
  removeFollow: (follow: Follow) => void;
}

export function useLookupFollows(kind: LookupKindName): LookupFollows {
  const { backend } = useServices();
  const { follows: allFollows, removeWithUndo } = useFollows();
  const follows = getFollowsOfKind(allFollows, kind);

  async function addFollow(ref: string): Promise<boolean> {
    try {
      await LOOKUP_KINDS[kind].addFollow(backend, ref);
      playHaptic('success');
      return true;
    } catch (error) {
      playHaptic('error');
      showToast({ message: getLookupMessage(kind, ref, getBackendFailure(error)), isError: true });
      return false;
    }
  }

  return {
    follows,
    countLabel: `${follows.length} of ${LOOKUP_KINDS[kind].maxCount}`,
    addFollow,
    removeFollow: (follow) => removeWithUndo(follow, () => void addFollow(follow.ref)),
  };
}
