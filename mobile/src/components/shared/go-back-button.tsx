import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton, type IconButtonVariant } from './icon-button';

export type BackIcon = 'chevron-back' | 'chevron-down' | 'close';

interface GoBackButtonProps {
  icon?: BackIcon;
  variant?: IconButtonVariant;
}

/** Renders nothing on the first screen of a stack. */
export function GoBackButton({ icon = 'chevron-back', variant }: GoBackButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!navigation.canGoBack()) return null;
  return (
    <IconButton
      icon={icon}
      variant={variant}
      label={icon === 'chevron-back' ? t('actions.back') : t('actions.close')}
      onPress={() => navigation.goBack()}
    />
  );
}
