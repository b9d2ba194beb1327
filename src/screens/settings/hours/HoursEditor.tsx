import {useState} from 'react';
import type {OpeningInterval} from '../../../api/generated';
import {ListCard} from '../../../components/Card';
import {CopyHoursSheet} from './CopyHoursSheet';
import {DayHours} from './DayHours';
import {listDayTimes, replaceDayTimes, WEEKDAYS} from './openingHours';

interface HoursEditorProps {
  hours: OpeningInterval[];
  onChange(hours: OpeningInterval[]): void;
}

/** The week as a list of days, of which one at a time is expanded for editing. */
export function HoursEditor({hours, onChange}: HoursEditorProps) {
  const [expandedWeekday, setExpandedWeekday] = useState<number>();
  const [isCopying, setIsCopying] = useState(false);
  return (
    <>
      <ListCard>
        {WEEKDAYS.map(weekday => (
          <DayHours
            key={weekday}
            weekday={weekday}
            dayTimes={listDayTimes(hours, weekday)}
            isExpanded={weekday === expandedWeekday}
            onToggle={() =>
              setExpandedWeekday(
                weekday === expandedWeekday ? undefined : weekday,
              )
            }
            onChange={dayTimes =>
              onChange(replaceDayTimes(hours, [weekday], dayTimes))
            }
            onCopy={() => setIsCopying(true)}
          />
        ))}
      </ListCard>
      {expandedWeekday !== undefined && (
        <CopyHoursSheet
          key={expandedWeekday}
          isVisible={isCopying}
          hours={hours}
          sourceWeekday={expandedWeekday}
          onChange={onChange}
          onClose={() => setIsCopying(false)}
        />
      )}
    </>
  );
}
