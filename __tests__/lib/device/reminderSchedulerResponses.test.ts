import * as Notifications from 'expo-notifications';

import { subscribeToResponses } from '@/lib/device/reminderSchedulerResponses';

jest.mock('expo-notifications', () => jest.requireActual('../../support/notificationsMock'));

const library = jest.mocked(Notifications);
const PAYLOAD = { commitmentId: 'rent', month: '2027-01', triggerAt: 1_000 };
const onResponse = jest.fn();
const removeListener = jest.fn();

function buildResponse(actionIdentifier: string, data: object | null = PAYLOAD) {
  const request = { identifier: 'reminder', content: { data } };
  return { actionIdentifier, notification: { request } } as Notifications.NotificationResponse;
}

function emitResponse(response: Notifications.NotificationResponse) {
  subscribeToResponses(onResponse);
  const [listener] = library.addNotificationResponseReceivedListener.mock.lastCall!;
  listener(response);
}

beforeEach(() => {
  jest.clearAllMocks();
  library.getLastNotificationResponse.mockReturnValue(null);
  library.addNotificationResponseReceivedListener.mockReturnValue({ remove: removeListener });
  library.dismissNotificationAsync.mockResolvedValue();
});

describe('subscribeToResponses', () => {
  it.each([
    [Notifications.DEFAULT_ACTION_IDENTIFIER, 'open'],
    ['markPaid', 'markPaid'],
  ])('reports %s as %s', (actionIdentifier, action) => {
    emitResponse(buildResponse(actionIdentifier));

    expect(onResponse).toHaveBeenCalledWith({ ...PAYLOAD, action });
  });

  it('reports the response that launched the app', () => {
    library.getLastNotificationResponse.mockReturnValue(buildResponse('markPaid'));

    subscribeToResponses(onResponse);

    expect(onResponse).toHaveBeenCalledWith({ ...PAYLOAD, action: 'markPaid' });
  });

  it('clears a response, so that the next subscriber does not receive it', () => {
    emitResponse(buildResponse('markPaid'));

    expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it('dismisses the notification whose action was pressed', () => {
    emitResponse(buildResponse('markPaid'));

    expect(library.dismissNotificationAsync).toHaveBeenCalledWith('reminder');
  });

  it('reports a response whose notification cannot be dismissed', () => {
    library.dismissNotificationAsync.mockRejectedValue(new Error('Failed to dismiss'));

    emitResponse(buildResponse('markPaid'));

    expect(onResponse).toHaveBeenCalledTimes(1);
  });

  it.each([null, {}])('ignores a notification whose data is %j', (data) => {
    emitResponse(buildResponse(Notifications.DEFAULT_ACTION_IDENTIFIER, data));

    expect(onResponse).not.toHaveBeenCalled();
  });

  it('removes its listener on unsubscribe', () => {
    const unsubscribe = subscribeToResponses(onResponse);

    unsubscribe();

    expect(removeListener).toHaveBeenCalledTimes(1);
  });
});
