import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../shared/button';
import { Row } from '../shared/stack';

interface DecisionButtonsProps {
  isApproving: boolean;
  onApprove: () => void;
  onReject: () => void;
}

export function DecisionButtons({ isApproving, onApprove, onReject }: DecisionButtonsProps) {
  const { t } = useTranslation('admin');
  return (
    <Row gap="sm" wrap>
      <Button
        label={t('applicants.reject')}
        variant="secondary"
        isDisabled={isApproving}
        requiresNetwork
        onPress={onReject}
        style={styles.button}
      />
      <Button
        label={t('applicants.approve')}
        isLoading={isApproving}
        requiresNetwork
        onPress={onApprove}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexBasis: '40%' } });
