import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ApproveScreen } from '@/components/displays/ApproveScreen';

export default function ApproveLinkRoute(): ReactElement {
  const { code } = useLocalSearchParams<{ code: string }>();
  return <ApproveScreen key={code} linkedCode={code} />;
}
