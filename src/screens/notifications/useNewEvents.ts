import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {
  useMarkEventsReadMutation,
  type EventResponse,
} from '../../api/generated';
import {useIsLocked} from '../../context/LockContext';
import {useIsOffline} from '../../context/OfflineContext';

/**
 * Marks `events`, which are newest first, as read while they are on screen. Returns those that
 * were unread when they appeared, so that they stay apart until the screen closes.
 */
export function useNewEvents(events: EventResponse[]): EventResponse[] {
  const [markEventsRead] = useMarkEventsReadMutation();
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  const isOffline = useIsOffline();
  const unreadNumbers = events
    .filter(event => !event.readAt)
    .map(event => event.sequenceNumber);

  const [firstNewNumber, setFirstNewNumber] = useState(Infinity);
  const firstUnreadNumber = Math.min(...unreadNumbers);
  if (firstUnreadNumber < firstNewNumber) {
    setFirstNewNumber(firstUnreadNumber);
  }

  const throughSequenceNumber = unreadNumbers[0];
  useEffect(() => {
    if (throughSequenceNumber && isFocused && !isLocked && !isOffline) {
      markEventsRead({throughSequenceNumber});
    }
  }, [throughSequenceNumber, isFocused, isLocked, isOffline, markEventsRead]);

  return events.filter(event => event.sequenceNumber >= firstNewNumber);
}
