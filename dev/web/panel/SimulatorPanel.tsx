import './panel.css';
import './controls.css';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';

import { ActivityCard } from './ActivityCard';
import { AttitudeCard } from './AttitudeCard';
import { Chip } from './controls';
import { GettingStarted } from './GettingStarted';
import { InboxCard } from './InboxCard';
import { PermissionsCard } from './PermissionsCard';
import { PhoneCard } from './PhoneCard';
import { PositionCard } from './PositionCard';
import { TestLoginsCard } from './TestLoginsCard';

const queryClient = new QueryClient();

export function SimulatorPanel({ onClose }: { onClose?: () => void }) {
  return (
    <QueryClientProvider client={queryClient}>
      <aside className="panel" aria-label="Simulator" data-testid="simulator-panel">
        <header>
          <h1>
            Thenabouts <span className="secondary">simulator</span>
          </h1>
          {onClose && <Chip onClick={onClose}>Hide</Chip>}
        </header>
        <GettingStarted />
        <div className="columns">
          <div>
            <PositionCard />
            <AttitudeCard />
            <PermissionsCard />
          </div>
          <div>
            <TestLoginsCard />
            <InboxCard />
            <PhoneCard />
            <ActivityCard />
          </div>
        </div>
      </aside>
    </QueryClientProvider>
  );
}
