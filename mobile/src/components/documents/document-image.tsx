import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '../../hooks/use-theme';
import { EmptyState } from '../shared/empty-state';
import { ZoomableView } from './zoomable-view';

export function DocumentSpinner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      size="large"
      color={colors.primary}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function DocumentImage({ url, onRetry }: { url: string; onRetry: () => void }) {
  const { t } = useTranslation(['communities', 'common', 'errors']);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  if (status === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t('common:loadFailed')}
        message={t('errors:network')}
        action={{ label: t('common:actions.retry'), onPress: onRetry }}
      />
    );
  }
  return (
    <ZoomableView>
      {status === 'loading' && <DocumentSpinner />}
      <Image
        source={{ uri: url }}
        accessibilityLabel={t('document.imageLabel')}
        // A cached copy would outlive the document's deletion.
        cachePolicy="none"
        allowDownscaling={false}
        contentFit="contain"
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
        style={StyleSheet.absoluteFill}
      />
    </ZoomableView>
  );
}
