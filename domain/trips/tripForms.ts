import {object, string, type StringSchema} from 'yup';
import {formatNumber} from '../format/measurements';
import {MAX_CAPTION_LENGTH, MAX_NOTES_LENGTH, MAX_TITLE_LENGTH} from '../limits';

function createTextField(maxLength: number): StringSchema<string> {
  return string()
    .trim()
    .max(maxLength, `Use at most ${formatNumber(maxLength)} characters.`)
    .defined();
}

const titleField = createTextField(MAX_TITLE_LENGTH).required('Enter a title.');

export const journeyFormSchema = object({title: titleField});

export const tripFormSchema = object({title: titleField, notes: createTextField(MAX_NOTES_LENGTH)});

export const momentFormSchemas = {
  photo: object({caption: createTextField(MAX_CAPTION_LENGTH)}),
  note: object({caption: createTextField(MAX_NOTES_LENGTH).required('Write a note.')}),
  place: object({caption: createTextField(MAX_TITLE_LENGTH).required('Enter a name.')}),
};
