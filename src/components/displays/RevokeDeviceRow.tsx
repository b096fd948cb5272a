import type { Device } from '@rafters/domain/account/devices';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/store/toastStore';

export function RevokeDeviceRow({ device }: { device: Device }): ReactElement {
  const { backend } = useServices();
  const [step, setStep] = useState<'idle' | 'confirming' | 'revoking'>('idle');

  async function revokeDevice(): Promise<void> {
    setStep('revoking');
    try {
      await backend.call('revokeDevice', { deviceId: device.id });
      showToast({ message: `${device.name} is signed out` });
      router.dismissTo('/displays');
    } catch {
      showToast({
        message: `${device.name} wasn’t signed out. Check your connection and try again.`,
        isError: true,
      });
    }
    setStep('idle');
  }

  return (
    <>
      <ListRow
        title="Sign out this display"
        icon="log-out-outline"
        isDestructive
        hasChevron={false}
        onPress={() => setStep('confirming')}
      />
      <Dialog
        isVisible={step !== 'idle'}
        title={`Sign out ${device.name}?`}
        message="It stops showing your rotation and goes back to a sign-in code."
        confirmLabel="Sign out"
        isDestructive
        isBusy={step === 'revoking'}
        onConfirm={() => void revokeDevice()}
        onCancel={() => setStep('idle')}
      />
    </>
  );
}
