import { AppRegistry, NativeModules } from 'react-native';

import { registerWidgetTask, widget } from '@/lib/device/widget';
import type { Services } from '@/lib/services';
import type { WidgetContent } from '@/lib/services/widget';

import { runDeferredUpdates } from '../../support/deferredUpdates';
import { createTestDevice, type DeviceOptions } from '../../support/testApp';

// Only the native module is replaced, so every tree below comes from the library's own builder.
jest.mock('react-native-android-widget', () => {
  jest.requireActual('react-native').NativeModules.AndroidWidget = {
    getWidgetInfo: jest.fn(),
    drawWidgetById: jest.fn(),
  };
  return jest.requireActual('react-native-android-widget');
});

interface WidgetTree {
  props: { text?: string; weight?: number };
  children: WidgetTree[];
}

const nativeModule = NativeModules.AndroidWidget;
const WIDE_WIDGET = { widgetName: 'MonthWidget', widgetId: 1, width: 358, height: 150 };
const NARROW_WIDGET = { ...WIDE_WIDGET, widgetId: 2, width: 150 };
const MESSAGE: WidgetContent = {
  kind: 'message',
  mood: 'happy',
  title: 'Title',
  message: 'Message',
};

const listNodes = (tree: WidgetTree): WidgetTree[] => [tree, ...tree.children.flatMap(listNodes)];
const getDrawnTree = (): WidgetTree => nativeModule.drawWidgetById.mock.lastCall[0].light;
const listDrawnTexts = () => listNodes(getDrawnTree()).flatMap(({ props }) => props.text ?? []);

async function runTask(services: Services, taskData: object = {}) {
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  registerWidgetTask(services);
  const [, getTask] = registerHeadlessTask.mock.lastCall!;
  await getTask()({ ...WIDE_WIDGET, widgetAction: 'WIDGET_UPDATE', ...taskData });
}

beforeEach(() => jest.clearAllMocks());

describe('widget.update', () => {
  it('draws every copy on the home screen', async () => {
    nativeModule.getWidgetInfo.mockResolvedValue([WIDE_WIDGET, NARROW_WIDGET]);

    await widget.update(MESSAGE);

    expect(nativeModule.drawWidgetById.mock.calls).toEqual([
      [expect.anything(), 'MonthWidget', 1],
      [expect.anything(), 'MonthWidget', 2],
    ]);
  });

  it('draws nothing when the home screen has no copy', async () => {
    nativeModule.getWidgetInfo.mockResolvedValue([]);

    await widget.update(MESSAGE);

    expect(nativeModule.drawWidgetById).not.toHaveBeenCalled();
  });

  it('rejects when the native module fails', async () => {
    nativeModule.getWidgetInfo.mockRejectedValue(new Error('getWidgetInfo failed'));

    await expect(widget.update(MESSAGE)).rejects.toThrow('getWidgetInfo failed');
  });
});

describe('the background task', () => {
  it.each([
    ['WIDGET_ADDED', 1],
    ['WIDGET_UPDATE', 1],
    ['WIDGET_RESIZED', 1],
    ['WIDGET_DELETED', 0],
  ])('on %s draws %i times', async (widgetAction, expectedCount) => {
    const { services } = await createTestDevice({ fixture: 'household' });

    await runTask(services, { widgetAction });

    expect(nativeModule.drawWidgetById).toHaveBeenCalledTimes(expectedCount);
  });

  it('turns to the new month after midnight', async () => {
    const { services } = await createTestDevice({ fixture: 'household' });
    jest.setSystemTime(new Date(2027, 1, 1, 0, 20));

    await runTask(services);

    expect(listDrawnTexts()).toEqual([
      '67%',
      'February committed',
      'R$4,382.38',
      'Feb 5',
      'Rent',
      'R$1,850.00',
    ]);
  });

  it('plans no reminders', async () => {
    const { services } = await createTestDevice({ fixture: 'household' });

    await runTask(services);
    await runDeferredUpdates();

    expect(services.reminderScheduler.calls).toEqual([]);
  });
});

describe.each<{
  state: string;
  device: DeviceOptions;
  wideTexts: string[];
  narrowTexts?: string[];
}>([
  {
    state: 'income',
    device: { fixture: 'household' },
    wideTexts: ['77%', 'January committed', 'R$5,062.38', 'Jan 11', 'Health plan', 'R$520.00'],
    narrowTexts: ['77%', 'January committed', 'R$5,062.38', 'Jan 11', 'Health plan'],
  },
  {
    state: 'no income',
    device: { fixture: 'noIncome' },
    wideTexts: [
      'January committed',
      'R$5,062.38',
      'Add income',
      'Jan 11',
      'Health plan',
      'R$520.00',
    ],
    narrowTexts: ['Add income', 'January committed', 'R$5,062.38', 'Jan 11', 'Health plan'],
  },
  {
    state: 'an unreadable lock',
    device: { fixture: 'household', scenario: { secureStorage: 'failing' } },
    wideTexts: ['77%', 'January committed', 'Tight', 'Jan 11', 'Health plan'],
  },
  { state: 'no data', device: {}, wideTexts: ['Nothing planned yet', 'Tap to add a bill'] },
  {
    state: 'an unreadable database',
    device: { scenario: { database: 'unreadable' } },
    wideTexts: ['Couldn’t open your data', 'Tap to open Folga'],
  },
])('the tree with $state', ({ device, wideTexts, narrowTexts = wideTexts }) => {
  it('has its texts in the wide layout', async () => {
    await runTask((await createTestDevice(device)).services, WIDE_WIDGET);

    expect(listDrawnTexts()).toEqual(wideTexts);
  });

  it('has its texts in the narrow layout', async () => {
    await runTask((await createTestDevice(device)).services, NARROW_WIDGET);

    expect(listDrawnTexts()).toEqual(narrowTexts);
  });

  it('links to the Dashboard', async () => {
    await runTask((await createTestDevice(device)).services);

    expect(getDrawnTree().props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: 'folga:///' },
    });
  });
});

describe('the bar', () => {
  it.each([
    ['household', [77, 23]],
    ['red', [100]],
  ] as const)('of the %s fixture has the weights %j', async (fixture, expectedWeights) => {
    await runTask((await createTestDevice({ fixture })).services);

    const weights = listNodes(getDrawnTree()).map(({ props }) => props.weight ?? 0);

    expect(weights.filter((weight) => weight > 1)).toEqual(expectedWeights);
  });
});
