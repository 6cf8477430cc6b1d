import { zodResolver } from '@hookform/resolvers/zod';
import {
  SAVED_ADDRESS_CATEGORIES,
  type SavedAddress,
  type SavedAddressCategory,
} from '@liftgate/domain/documents/saved-address';
import type { Waypoint } from '@liftgate/domain/geography';
import {
  findUnusedSavedAddressId,
  type SavedAddressInput,
  savedAddressSchema,
} from '@liftgate/domain/saved-address';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../components/shared/overlay-provider';
import { useServices } from '../../contexts/services-context';
import { useUserId } from '../../contexts/session-context';
import { useAddressPicker } from '../addresses/use-address-picker';
import { useDiscardGuard } from '../use-discard-guard';

export interface SavedAddressFormOptions {
  savedAddresses: SavedAddress[];
  waypoint: Waypoint;
  addressId?: string;
}

export function useSavedAddressForm({
  savedAddresses,
  waypoint,
  addressId,
}: SavedAddressFormOptions) {
  const { t } = useTranslation(['savedAddresses', 'common']);
  const { store, clock } = useServices();
  const userId = useUserId();
  const pickAddress = useAddressPicker();
  const { showConfirmation } = useOverlays();
  // Kept from the first render, because the list shows a write before the server confirms it.
  const [original] = useState(() => savedAddresses.find(({ id }) => id === addressId));
  const { control, formState, getValues, handleSubmit, setValue } = useForm({
    resolver: zodResolver(savedAddressSchema),
    defaultValues: {
      name: original?.name ?? '',
      category: original?.category ?? 'other',
      waypoint,
    },
  });
  const { closeForm } = useDiscardGuard(formState.isDirty);
  const usedIds = savedAddresses.map(({ id }) => id);
  const id = original?.id ?? findUnusedSavedAddressId(userId, usedIds);

  const saving = useMutation({
    mutationFn: (address: SavedAddress) => store.setDocument('savedAddresses', address.id, address),
  });
  const removal = useMutation({
    mutationFn: (address: SavedAddress) => store.deleteDocument('savedAddresses', address.id),
  });

  function saveAddress(input: SavedAddressInput) {
    if (id === null) return;
    const createdAt = original?.createdAt ?? Math.round(clock.getNow());
    saving.mutate(
      { ...input, id, userId, createdAt },
      { onSuccess: () => closeForm(t('form.saved', { name: input.name })) },
    );
  }

  async function removeAddress(address: SavedAddress) {
    const { name } = address;
    const isConfirmed = await showConfirmation({
      title: t('form.removeTitle', { name }),
      message: t('form.removeMessage'),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    removal.mutate(address, { onSuccess: () => closeForm(t('form.removed', { name })) });
  }

  /** A category also fills in the name, unless the user has typed their own. */
  function selectCategory(category: SavedAddressCategory) {
    const suggestedNames: string[] = SAVED_ADDRESS_CATEGORIES.map((key) => t(`categories.${key}`));
    setValue('category', category, { shouldDirty: true });
    if (category !== 'other' && ['', ...suggestedNames].includes(getValues('name').trim())) {
      setValue('name', t(`categories.${category}`), { shouldDirty: true, shouldValidate: true });
    }
  }

  async function changeAddress() {
    const pickedWaypoint = await pickAddress({ purpose: 'saved' });
    if (pickedWaypoint) setValue('waypoint', pickedWaypoint, { shouldDirty: true });
  }

  return {
    control,
    category: useWatch({ control, name: 'category' }),
    waypoint: useWatch({ control, name: 'waypoint' }),
    isOverLimit: id === null && !saving.isPending && !saving.isSuccess,
    isSaving: saving.isPending,
    isRemoving: removal.isPending,
    error: saving.error ?? removal.error,
    selectCategory,
    changeAddress: () => void changeAddress(),
    saveAddress: () => void handleSubmit(saveAddress)(),
    removeAddress: original && (() => void removeAddress(original)),
  };
}
