import type {FieldValues, Path, UseFormReturn} from 'react-hook-form';
import {isApiError} from '../../api/errors';
import {showErrorToast} from '../toasts';

/** Shows the server's field errors beside their fields, and any other error as a toast. */
export function showFormError<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
): void {
  const fieldErrors = Object.entries(
    (isApiError(error) && error.fields) || {},
  ).filter(([name]) => name in form.getValues());
  fieldErrors.forEach(([name, message], index) =>
    form.setError(name as Path<Values>, {message}, {shouldFocus: index === 0}),
  );
  if (fieldErrors.length === 0) {
    showErrorToast(error);
  }
}
