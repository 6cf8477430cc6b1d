import { zodResolver } from '@hookform/resolvers/zod';
import type { Vehicle } from '@liftgate/domain/documents/user';
import { vehicleSchema } from '@liftgate/domain/vehicle';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../components/shared/overlay-provider';
import { useServices } from '../../contexts/services-context';
import { useUserId } from '../../contexts/session-context';
import { useDiscardGuard } from '../use-discard-guard';

const NEW_VEHICLE: Vehicle = { make: '', model: '', colour: '', plate: '', seats: 5 };

export function useVehicleForm(savedVehicle: Vehicle | null) {
  const { t } = useTranslation('profile');
  const { store } = useServices();
  const userId = useUserId();
  const { showConfirmation } = useOverlays();
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(vehicleSchema),
    defaultValues: savedVehicle ?? NEW_VEHICLE,
  });
  const { closeForm } = useDiscardGuard(formState.isDirty);

  const mutation = useMutation({
    mutationFn: (vehicle: Vehicle | null) =>
      vehicle
        ? store.setDocument('vehicles', userId, vehicle)
        : store.deleteDocument('vehicles', userId),
  });

  function writeVehicle(vehicle: Vehicle | null) {
    mutation.mutate(vehicle, {
      onSuccess: () => closeForm(t(vehicle ? 'vehicle.saved' : 'vehicle.removed')),
    });
  }

  async function removeVehicle() {
    const isConfirmed = await showConfirmation({
      title: t('vehicle.removeTitle'),
      message: t('vehicle.removeMessage'),
      confirmLabel: t('actions.remove', { ns: 'common' }),
      isDestructive: true,
    });
    if (isConfirmed) writeVehicle(null);
  }

  return {
    control,
    setFocus,
    error: mutation.error,
    isSaving: mutation.isPending,
    saveVehicle: () => void handleSubmit(writeVehicle)(),
    removeVehicle: () => void removeVehicle(),
  };
}
