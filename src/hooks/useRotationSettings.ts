import type { RotationSettings } from '@rafters/domain/account/rotationSettings';

import { useAccountContent } from './useAccountContent';
import { useAccountWriter } from './useAccountWriter';

export function useRotationSettings(): [
  RotationSettings,
  (changes: Partial<RotationSettings>) => void,
] {
  const write = useAccountWriter();
  return [
    useAccountContent().rotation,
    (changes) => void write((database) => database.saveRotation(changes)),
  ];
}
