import { useStores } from '../../contexts/StoresContext';
import { useIsAppLocked } from '../../stores/deviceHooks';
import { HistoryGuard } from '../common/HistoryGuard';
import { LockScreen } from '../settings/LockScreen';
import { Column } from '../ui';
import { ScreenVisibilityContext } from '../ui/SheetHost';
import { ErrorBoundary } from './ErrorBoundary';
import { ErrorScreen } from './ErrorScreen';
import { LoadingScreen } from './LoadingScreen';

function PrivateContent({ hasLoadingState, children }) {
  const isLocked = useIsAppLocked();
  const { accountId } = useStores();

  // Locked content is hidden but stays mounted, so that a half-written form survives the lock.
  return (
    <>
      {isLocked && <LockScreen />}
      <ScreenVisibilityContext value={!isLocked}>
        <Column key={accountId} isFlexible style={isLocked && { display: 'none' }}>
          {hasLoadingState ? (
            children
          ) : (
            <HistoryGuard fallback={<LoadingScreen />}>{children}</HistoryGuard>
          )}
        </Column>
      </ScreenVisibilityContext>
    </>
  );
}

/** Wraps every screen of the root stack. A private screen mounts anew for each account. */
export function ScreenGuard({ isPublic, hasLoadingState, children }) {
  return (
    <ErrorBoundary renderFallback={(retry) => <ErrorScreen onRetry={retry} />}>
      {isPublic ? (
        children
      ) : (
        <PrivateContent hasLoadingState={hasLoadingState}>{children}</PrivateContent>
      )}
    </ErrorBoundary>
  );
}
