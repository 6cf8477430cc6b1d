import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing } from '../../constants/theme';
import { IconButton } from './icon-button';
import { TextField, type TextFieldProps } from './text-field';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      isRound
      isLabelHidden
      icon="search-outline"
      placeholder={props.label}
      returnKeyType="search"
      autoCorrect={false}
      trailing={
        props.value !== '' && (
          <View style={{ marginRight: -spacing.md }}>
            <IconButton
              icon="close-circle"
              variant="ghost"
              label={t('actions.clear')}
              onPress={() => props.onChangeText('')}
            />
          </View>
        )
      }
      {...props}
    />
  );
}
