import { Image } from 'expo-image';
import createQrCode from 'qrcode-generator';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { lightTheme, radii, spacing } from '../../constants/theme';
import { useInviteSharing } from '../../hooks/admin/use-invite-code';
import { Button } from '../shared/button';
import { Card } from '../shared/card';
import { Row, Stack } from '../shared/stack';
import { Text } from '../shared/text';

const QR_CODE_SIZE = 168;
const AUTOMATIC_QR_VERSION = 0;
// Scanners expect dark on light, so the QR code's frame keeps the light theme's colours.
const QR_CODE_COLORS = lightTheme.colors;

function createQrCodeUri(text: string): string {
  const qrCode = createQrCode(AUTOMATIC_QR_VERSION, 'M');
  qrCode.addData(text);
  qrCode.make();
  return `data:image/svg+xml;base64,${btoa(qrCode.createSvgTag({ margin: 0 }))}`;
}

export function InviteCard({ code }: { code: string }) {
  const { t } = useTranslation('admin');
  const { link, copyCode, shareInvite } = useInviteSharing(code);
  return (
    <Card style={styles.card}>
      <Stack align="center" gap="none">
        <Text variant="label" color="textSecondary">
          {t('invite.codeLabel')}
        </Text>
        <Text
          testID="invite-code"
          variant="title"
          color="primary"
          accessibilityLabel={[...code].join(' ')}
          maxFontSizeMultiplier={1}
          selectable
          style={styles.code}
        >
          {code}
        </Text>
      </Stack>
      <Stack align="center" gap="sm">
        <View accessible role="img" aria-label={t('invite.qrLabel')} style={styles.qrCode}>
          <Image
            aria-hidden
            accessibilityLabel=""
            source={createQrCodeUri(link)}
            style={styles.qrImage}
          />
        </View>
        <Text variant="caption" color="textSecondary" align="center">
          {t('invite.qrHint')}
        </Text>
      </Stack>
      <Row gap="sm" wrap>
        <Button
          label={t('invite.copy')}
          icon="copy-outline"
          variant="tonal"
          onPress={copyCode}
          style={styles.button}
        />
        <Button
          label={t('invite.share')}
          icon="share-outline"
          onPress={shareInvite}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingTop: spacing.screen },
  code: { letterSpacing: 3 },
  qrCode: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: QR_CODE_COLORS.border,
    backgroundColor: QR_CODE_COLORS.surface,
  },
  qrImage: { width: QR_CODE_SIZE, height: QR_CODE_SIZE },
  button: { flexGrow: 1, flexBasis: '40%' },
});
