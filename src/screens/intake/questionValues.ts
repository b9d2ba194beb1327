import {t} from 'i18next';
import {z} from 'zod';
import type {CustomQuestionResponse} from '../../api/generated';

export const QUESTION_KINDS = ['text', 'yes_no', 'choice'] as const;
export const MAX_LABEL_LENGTH = 200;
export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 10;

export const questionSchema = z
  .object({
    label: z
      .string()
      .trim()
      .min(1, {error: () => t('intake.questionForm.labelRequired')}),
    kind: z.enum(QUESTION_KINDS),
    // useFieldArray needs an object for each row.
    choices: z.array(z.object({text: z.string().trim()})),
    isRequired: z.boolean(),
  })
  .superRefine(({kind, choices}, context) => {
    const texts =
      kind === 'choice' ? choices.map(({text}) => text.toLowerCase()) : [];
    texts.forEach((text, index) => {
      if (!text || texts.indexOf(text) < index) {
        context.addIssue({
          code: 'custom',
          path: ['choices', index, 'text'],
          message: t(
            `intake.questionForm.${text ? 'optionRepeated' : 'optionRequired'}`,
          ),
        });
      }
    });
  });

export type QuestionValues = z.infer<typeof questionSchema>;

export function getQuestionValues(
  question?: CustomQuestionResponse,
): QuestionValues {
  const options = question?.options.length ? question.options : ['', ''];
  return {
    label: question?.label ?? '',
    kind: question?.kind ?? 'text',
    choices: options.map(text => ({text})),
    isRequired: question?.isRequired ?? false,
  };
}
