import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './button';
import { DialogSheet } from './dialog-sheet';
import type { IconName } from './icon';
import { ListRow } from './list-row';

export interface SheetAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  description?: string;
  isDestructive?: boolean;
}

export interface ActionSheetOptions {
  title: string;
  actions: readonly SheetAction[];
}

export function ActionSheet({
  title,
  actions,
  onDismiss,
}: ActionSheetOptions & { onDismiss: () => void }) {
  const { t } = useTranslation();
  return (
    <DialogSheet title={title} onDismiss={onDismiss}>
      <View>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            tone={action.isDestructive ? 'error' : 'primary'}
            trailing={null}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        ))}
      </View>
      <Button label={t('actions.close')} variant="secondary" onPress={onDismiss} />
    </DialogSheet>
  );
}
