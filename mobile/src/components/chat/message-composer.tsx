import { MAX_MESSAGE_LENGTH } from '@liftgate/domain/chat';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useMessageDraft } from '../../hooks/chat/use-message-draft';
import { useHasLargeText } from '../../hooks/use-font-scale';
import { formatInteger } from '../../utils/format-number';
import { Chip, ChipRow } from '../shared/chip';
import { IconButton } from '../shared/icon-button';
import { Row, Stack } from '../shared/stack';
import { TextField } from '../shared/text-field';

const RIDER_REPLIES = ['outside', 'twoMinutes', 'thanks', 'comingOut'] as const;
const DRIVER_REPLIES = ['onMyWay', 'outside', 'runningLate', 'thanks'] as const;

const COUNTER_THRESHOLD = MAX_MESSAGE_LENGTH * 0.9;

interface MessageComposerProps {
  rideId: string;
  otherPartyName: string;
  isUserDriving: boolean;
}

export function MessageComposer({ rideId, otherPartyName, isUserDriving }: MessageComposerProps) {
  const { t } = useTranslation('chat');
  const draft = useMessageDraft(rideId);
  const replyKeys = isUserDriving ? DRIVER_REPLIES : RIDER_REPLIES;
  const replies = replyKeys.map((key) => t(`quickReplies.${key}`));
  const label = t('inputLabel', { name: otherPartyName });
  const placeholder = useHasLargeText() ? t('shortPlaceholder') : label;
  const lengthError = t('tooLong', { limit: formatInteger(MAX_MESSAGE_LENGTH) });

  return (
    <>
      {draft.text === '' && (
        <ChipRow>
          {replies.map((reply) => (
            <Chip
              key={reply}
              label={reply}
              accessibilityLabel={t('sendQuickReply', { reply })}
              onPress={() => draft.sendMessage(reply)}
            />
          ))}
        </ChipRow>
      )}
      <Row gap="sm">
        <Stack fill>
          <TextField
            label={label}
            placeholder={placeholder}
            isLabelHidden
            isRound
            multiline
            numberOfLines={draft.text === '' ? 1 : undefined}
            value={draft.text}
            onChangeText={draft.setText}
            error={draft.isTooLong ? lengthError : undefined}
            characterLimit={draft.text.length >= COUNTER_THRESHOLD ? MAX_MESSAGE_LENGTH : undefined}
            style={styles.input}
          />
        </Stack>
        <IconButton
          icon="arrow-up"
          variant="primary"
          label={t('send')}
          isDisabled={!draft.canSend}
          onPress={draft.sendDraft}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ input: { maxHeight: 120 } });
