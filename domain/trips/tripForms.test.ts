import {momentFormSchemas, tripFormSchema} from './tripForms';

test('trims a title of 120 characters and accepts it', () => {
  expect(
    tripFormSchema.validateSync({title: ` ${'a'.repeat(120)} `, notes: ''}).title,
  ).toHaveLength(120);
});

test.each([
  ['a blank title', {title: '  ', notes: ''}, 'Enter a title.'],
  ['a title of 121 characters', {title: 'a'.repeat(121), notes: ''}, 'Use at most 120 characters.'],
  [
    'notes of 5,001 characters',
    {title: 'a', notes: 'a'.repeat(5_001)},
    'Use at most 5,000 characters.',
  ],
])('rejects %s', (_, values, expectedMessage) => {
  expect(() => tripFormSchema.validateSync(values)).toThrow(expectedMessage);
});

test('rejects a caption of 501 characters', () => {
  expect(() => momentFormSchemas.photo.validateSync({caption: 'a'.repeat(501)})).toThrow(
    'Use at most 500 characters.',
  );
});

test('rejects a place without a name', () => {
  expect(() => momentFormSchemas.place.validateSync({caption: ''})).toThrow('Enter a name.');
});
