import { FieldError } from './field-error';
import { Icon, type IconName } from './icon';
import { ListGroup, ListRow } from './list-row';
import { Stack } from './stack';

interface RadioOptionsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; description?: string; icon?: IconName }[];
  value: Value | null;
  onChange: (value: Value) => void;
  error?: string;
}

export function RadioOptions<Value extends string>({
  label,
  options,
  value,
  onChange,
  error,
}: RadioOptionsProps<Value>) {
  return (
    <Stack role="radiogroup" aria-label={label} gap="xs">
      <ListGroup>
        {options.map((option) => {
          const isChecked = option.value === value;
          return (
            <ListRow
              key={option.value}
              role="radio"
              aria-checked={isChecked}
              title={option.label}
              subtitle={option.description}
              icon={option.icon}
              onPress={() => onChange(option.value)}
              trailing={
                <Icon
                  name={isChecked ? 'radio-button-on' : 'radio-button-off'}
                  size={24}
                  color={isChecked ? 'primary' : 'textSecondary'}
                />
              }
            />
          );
        })}
      </ListGroup>
      <FieldError message={error} />
    </Stack>
  );
}
