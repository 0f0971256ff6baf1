import './frame.css';

import { useMemo, type PropsWithChildren } from 'react';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { BackgroundCover } from './BackgroundCover';
import { HandoffBanner } from './HandoffBanner';
import { PermissionPrompt } from './PermissionPrompt';
import type { PhoneLayout } from './phoneLayout';
import { StatusBar } from './StatusBar';

interface PhoneFrameProps extends PropsWithChildren {
  layout: PhoneLayout;
  onTogglePanel?: () => void;
}

/** The phone's screen: the app in its safe area, under the operating system's own layer. */
export function PhoneFrame({ layout, onTogglePanel, children }: PhoneFrameProps) {
  const frame = useMemo(() => ({ ...layout.screen, x: 0, y: 0 }), [layout]);
  return (
    <>
      <div className="phone-screen" data-testid="phone-screen">
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext value={layout.insets}>{children}</SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </div>
      <div className="system-layer">
        <BackgroundCover />
        <HandoffBanner />
        <PermissionPrompt />
        <StatusBar onTogglePanel={onTogglePanel} />
        <div className="home-indicator" />
      </div>
    </>
  );
}
