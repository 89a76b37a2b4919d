import { registerApp } from '@/registerApp';

import { openBrowserDatabase } from './browserDatabase';
import { BrowserFileSharing } from './BrowserFileSharing';
import { createFakeServices, makeSubscriber, type FakeServices } from './fakeServices';
import { loadFixture, type FixtureName } from './fixtures';
import { createScenario, type Scenario } from './scenario';
import { createPreviewSyncServices } from './sync/devSyncServices';
import { createWidgetElement } from './widgetPreview';

/** The query parameters of the preview's URL. */
export interface PreviewParams extends Partial<Scenario> {
  fixture?: FixtureName;
  premium?: 'true';
  apiUrl?: string;
}

declare global {
  interface Window {
    /** Lets Playwright and the browser's console drive the fakes. */
    folga: {
      scenario: Scenario;
      services: FakeServices;
      saveDatabase: () => Promise<void>;
      createWidgetElement: typeof createWidgetElement;
    };
  }
}

/** The router drops the query on navigation, so the tab remembers it for reloads. */
function readPreviewParams(): PreviewParams {
  const params = {
    ...JSON.parse(sessionStorage.getItem('previewParams') ?? '{}'),
    ...Object.fromEntries(new URLSearchParams(location.search)),
  };
  sessionStorage.setItem('previewParams', JSON.stringify(params));
  return params;
}

/**
 * A phone keeps the layout of a covered screen. The web stack removes it, and a list that then
 * measures no height renders every row.
 */
function preserveCoveredScreenLayout(): void {
  const style = document.createElement('style');
  style.textContent =
    '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }';
  document.head.append(style);
}

async function startPreview(): Promise<void> {
  const { fixture, premium, apiUrl, ...switches } = readPreviewParams();
  // A fixture replaces the data once, so that a reload keeps what was entered since.
  const isNewFixture = fixture !== undefined && fixture !== localStorage.getItem('fixture');
  const scenario = createScenario();
  const { getDatabase, saveDatabase } = await openBrowserDatabase(scenario, isNewFixture);
  if (isNewFixture) {
    await loadFixture(getDatabase(), fixture);
    await saveDatabase();
    localStorage.setItem('fixture', fixture);
  }

  const services = {
    ...createFakeServices(scenario, localStorage, getDatabase),
    fileSharing: new BrowserFileSharing(scenario),
    sync: createPreviewSyncServices(scenario, apiUrl),
  };
  if (premium === 'true') await makeSubscriber(services);

  // The switches apply last, because one that makes storage fail would also fail this setup.
  Object.assign(scenario, switches);
  window.folga = { scenario, services, saveDatabase, createWidgetElement };
  preserveCoveredScreenLayout();
  registerApp(services);
}

void startPreview();
