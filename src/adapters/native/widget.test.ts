import {NativeModules} from 'react-native';
import type {WidgetEntry} from '../widget';
import NativeHandspan from './specs/NativeHandspan';
import {widget} from './widget';

jest.mock('./specs/NativeHandspan', () => ({
  scheduleWidgetTimeline: jest.fn(),
}));
jest.mock('react-native', () => {
  const AndroidWidget = {
    getWidgetInfo: async () => [{widgetId: 1, width: 320, height: 170}],
    drawWidgetById: jest.fn(),
  };
  return {
    Platform: {OS: 'android'},
    NativeModules: {AndroidWidget},
    StyleSheet: {create: (styles: object) => styles},
  };
});

const ENTRY: WidgetEntry = {
  startsAt: 0,
  heading: 'Tuesday 12 January',
  countLabel: '1 to go',
  rows: [
    {
      time: '10:00',
      firstName: 'Tom',
      location: 'Walcot Clinic',
      url: 'handspan://a1',
    },
  ],
  notice: null,
};

async function getDrawnTrees() {
  await jest.advanceTimersByTimeAsync(0);
  return NativeModules.AndroidWidget.drawWidgetById.mock.lastCall[0];
}

test('the native module receives the whole timeline', async () => {
  const timeline = [ENTRY, {...ENTRY, startsAt: 1}];

  await widget.setTimeline(timeline);

  expect(NativeHandspan.scheduleWidgetTimeline).toHaveBeenLastCalledWith(
    JSON.stringify(timeline),
  );
});

test.each(['light', 'dark'])(
  'a %s Android row shows its appointment and opens it',
  async scheme => {
    await widget.setTimeline([ENTRY]);

    expect((await getDrawnTrees())[scheme].children[1].props).toMatchObject({
      accessibilityLabel: '10:00, Tom, Walcot Clinic',
      clickAction: 'OPEN_URI',
      clickActionData: {uri: 'handspan://a1'},
    });
  },
);

test('clearing the data draws the signed-out state', async () => {
  await widget.clearData();

  expect(JSON.stringify(await getDrawnTrees())).toContain(
    'Sign in to Handspan',
  );
});
