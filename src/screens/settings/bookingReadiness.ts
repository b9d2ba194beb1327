import type {Practice} from '../../api/generated';

/** What the booking page needs before it can offer a time. */
export function getBookingReadiness({locations, services}: Practice) {
  return {
    hasLocation: locations.some(
      ({active, openingHours}) => active && openingHours.length > 0,
    ),
    hasService: services.some(({active}) => active),
  };
}
