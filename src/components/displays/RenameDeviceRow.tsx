import { zodResolver } from '@hookform/resolvers/zod';
import { type Device, deviceNameSchema } from '@rafters/domain/account/devices';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Dialog } from '@/components/ui/Dialog';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListRow } from '@/components/ui/ListRow';
import { useAccountWriter } from '@/hooks/useAccountWriter';

const renameSchema = z.object({ name: deviceNameSchema });

export function RenameDeviceRow({ device }: { device: Device }): ReactElement {
  const write = useAccountWriter();
  const [isOpen, setIsOpen] = useState(false);
  const { control, formState, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(renameSchema),
    defaultValues: { name: device.name },
  });

  const saveName = handleSubmit(async (changes) => {
    if (await write((database) => database.saveDevice(device.id, changes))) setIsOpen(false);
    // The dialog covers the writer's own toast.
    else
      setError('name', { message: 'The name wasn’t saved. Check your connection and try again.' });
  });

  return (
    <>
      <ListRow
        title="Rename"
        value={device.name}
        icon="pencil-outline"
        onPress={() => {
          reset({ name: device.name });
          setIsOpen(true);
        }}
      />
      <Dialog
        isVisible={isOpen}
        title="Rename this display"
        confirmLabel="Save"
        isBusy={formState.isSubmitting}
        onConfirm={() => void saveName()}
        onCancel={() => setIsOpen(false)}
      >
        <FormTextField
          control={control}
          name="name"
          label="Display name"
          autoFocus
          autoCapitalize="words"
          enterKeyHint="done"
          onSubmitEditing={() => void saveName()}
        />
      </Dialog>
    </>
  );
}
