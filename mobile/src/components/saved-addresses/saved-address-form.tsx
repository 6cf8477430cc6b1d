import { SAVED_ADDRESS_CATEGORIES } from '@liftgate/domain/documents/saved-address';
import { MAX_SAVED_ADDRESS_NAME_LENGTH, MAX_SAVED_ADDRESSES } from '@liftgate/domain/saved-address';
import { useTranslation } from 'react-i18next';

import {
  type SavedAddressFormOptions,
  useSavedAddressForm,
} from '../../hooks/saved-addresses/use-saved-address-form';
import { Button } from '../shared/button';
import { Chip } from '../shared/chip';
import { FormFooter } from '../shared/form-footer';
import { FormScreen } from '../shared/form-screen';
import { FormTextField } from '../shared/form-text-field';
import { ListGroup, ListRow } from '../shared/list-row';
import { Notice } from '../shared/notice';
import { Row, Stack } from '../shared/stack';
import { Text } from '../shared/text';
import { CATEGORY_ICONS } from './category-icons';

export function SavedAddressForm({
  title,
  ...options
}: SavedAddressFormOptions & { title: string }) {
  const { t } = useTranslation('savedAddresses');
  const form = useSavedAddressForm(options);

  const footer = (
    <FormFooter
      label={t('form.save')}
      onPress={form.saveAddress}
      isLoading={form.isSaving}
      isDisabled={form.isOverLimit || form.isRemoving}
      error={form.error}
    >
      {form.isOverLimit && (
        <Notice tone="warning" message={t('limit', { maxCount: MAX_SAVED_ADDRESSES })} />
      )}
    </FormFooter>
  );

  return (
    <FormScreen title={title} footer={footer}>
      <ListGroup>
        <ListRow
          icon="location-outline"
          title={form.waypoint.address}
          subtitle={t('form.changeAddress')}
          onPress={form.changeAddress}
        />
      </ListGroup>
      <Stack gap="sm">
        <Text variant="label">{t('form.category')}</Text>
        <Row role="radiogroup" aria-label={t('form.category')} gap="sm" wrap>
          {SAVED_ADDRESS_CATEGORIES.map((category) => (
            <Chip
              key={category}
              role="radio"
              icon={CATEGORY_ICONS[category]}
              label={t(`categories.${category}`)}
              isSelected={category === form.category}
              onPress={() => form.selectCategory(category)}
            />
          ))}
        </Row>
      </Stack>
      <FormTextField
        control={form.control}
        name="name"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        characterLimit={MAX_SAVED_ADDRESS_NAME_LENGTH}
        autoCapitalize="sentences"
        returnKeyType="done"
      />
      {form.removeAddress && (
        <Button
          label={t('form.remove')}
          variant="destructiveText"
          onPress={form.removeAddress}
          isLoading={form.isRemoving}
          isDisabled={form.isSaving}
          requiresNetwork
        />
      )}
    </FormScreen>
  );
}
