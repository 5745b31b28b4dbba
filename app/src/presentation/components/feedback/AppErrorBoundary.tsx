import Wrench from 'lucide-react-native/icons/wrench';
import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toError } from '../../../domain/toError';
import { useServices } from '../../hooks/useServices';
import { createStyles } from '../../theme/createStyles';
import { EmptyState } from './EmptyState';

/** Reports a rendering error and offers to mount the navigator again. */
export function AppErrorBoundary({ children }: PropsWithChildren): ReactElement {
  const { device, queryClient } = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onError={error => device.crashReporter.recordError(toError(error))}
      // A cached response may be what could not be rendered.
      onReset={() => queryClient.clear()}
    >
      {children}
    </ErrorBoundary>
  );
}

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <EmptyState
        icon={Wrench}
        title={t('crash.title')}
        hint={t('crash.hint')}
        action={{ label: t('crash.restart'), onPress: resetErrorBoundary }}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
}));
