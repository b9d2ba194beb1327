import {
  api,
  useReplaceCustomQuestionsMutation,
  type CustomQuestionInput,
} from '../../api/generated';
import {useAppDispatch} from '../../store/hooks';

/** Saves the whole list, and shows the result without waiting for the next sync. */
export function useSaveQuestions() {
  const dispatch = useAppDispatch();
  const [replaceQuestions, {isLoading}] = useReplaceCustomQuestionsMutation();

  async function saveQuestions(items: CustomQuestionInput[]) {
    const savedList = await replaceQuestions({items}).unwrap();
    dispatch(
      api.util.updateQueryData(
        'listCustomQuestions',
        undefined,
        () => savedList,
      ),
    );
  }

  return {saveQuestions, isSaving: isLoading};
}
