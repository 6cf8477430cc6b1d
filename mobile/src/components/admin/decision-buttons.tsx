import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../shared/button';
import { Row } from '../shared/stack';
import { ReasonButton, type ReasonPrompt } from './reason-button';

interface DecisionButtonsProps {
  isApproving: boolean;
  onApprove: () => void;
  rejectionPrompt: ReasonPrompt;
}

export function DecisionButtons({ isApproving, onApprove, rejectionPrompt }: DecisionButtonsProps) {
  const { t } = useTranslation('admin');
  return (
    <Row gap="sm" wrap>
      <ReasonButton
        label={t('applicants.reject')}
        variant="secondary"
        isDisabled={isApproving}
        prompt={rejectionPrompt}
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
