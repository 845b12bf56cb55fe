import { useRef } from 'react';

import type { LaunchOptions } from '../browser/launchOptions';
import { ControlPanel } from './ControlPanel';
import { OutputList } from './OutputList';
import { usePreview } from './usePreview';

interface ShellProps {
  launchOptions: LaunchOptions;
}

/** The desktop page. The app runs in an iframe, so that its window has a phone's size. */
export const Shell = ({ launchOptions }: ShellProps) => {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const session = usePreview(frameRef, launchOptions);
  return (
    <main className="shell">
      <div className="phone">
        <iframe
          key={session.launchCount}
          ref={frameRef}
          src={session.appUrl}
          title="Bingkai"
        />
      </div>
      <aside className="panel" aria-label="Preview controls">
        <header>
          <h1>Bingkai preview</h1>
          <p>The real app, with a fake camera, photo library and store.</p>
        </header>
        <ControlPanel session={session} />
        <OutputList state={session.app?.state} />
      </aside>
    </main>
  );
};
