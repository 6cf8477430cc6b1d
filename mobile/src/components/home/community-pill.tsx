import { floatingShadow, radii, sizes, spacing } from '../../constants/theme';
import { useCommunity } from '../../contexts/session-context';
import { createThemedStyles } from '../../hooks/use-theme';
import { Icon } from '../shared/icon';
import { Row } from '../shared/stack';
import { Text } from '../shared/text';

export function CommunityPill() {
  const styles = useStyles();
  const { name } = useCommunity();
  return (
    <Row gap="sm" style={styles.pill}>
      <Icon name="shield-checkmark" size={18} color="primary" />
      <Text role="heading" variant="label" numberOfLines={1}>
        {name}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...floatingShadow,
  },
}));
