import type {WidgetEntry} from '../../src/adapters/widget';

export function createWidgetStandIn() {
  const widget = {
    redrawsOnSchedule: true,
    timeline: [] as WidgetEntry[],
    /** What the home screen would show now; undefined while signed out. */
    getVisibleEntry: (): WidgetEntry | undefined =>
      widget.timeline.findLast(entry => entry.startsAt <= Date.now()),
    async setTimeline(timeline: WidgetEntry[]) {
      widget.timeline = timeline;
    },
    async clearData() {
      widget.timeline = [];
    },
  };
  return widget;
}
