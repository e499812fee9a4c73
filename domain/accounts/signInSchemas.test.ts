import fc from 'fast-check';
import {profileFieldsSchema} from './profile';
import {codeRequestSchema, codeSchema, recipientSchemas} from './signInSchemas';

test.each([
  '+41791234567',
  ' +41 79 123 45 67 ',
  '0041 79 123-45-67',
  '+41 (0)79 123 45 67',
  '(0041) 79 123 45 67',
  '\u202a0041 79 123 45 67\u202c',
  '００４１７９１２３４５６７',
])('the phone number "%s" becomes E.164', recipient => {
  expect(recipientSchemas.phone.validateSync({recipient})).toEqual({recipient: '+41791234567'});
});

test.each(['079 123 45 67', '+41 79', ''])('the phone number "%s" is refused', recipient => {
  expect(() => recipientSchemas.phone.validateSync({recipient})).toThrow('country code');
});

test.each([' Anna@Example.COM\u00a0', '\u202aanna@example.com\u202c', 'ａｎｎａ＠example.com'])(
  'the e-mail address %j is read in its clean form',
  recipient => {
    expect(recipientSchemas.email.validateSync({recipient})).toEqual({
      recipient: 'anna@example.com',
    });
  },
);

test.each(['anna', 'anna@localhost', 'a@example.com, b@example.com', 'a@example.com\nBcc: b@x.ch'])(
  'the e-mail address %j is refused',
  recipient => {
    expect(recipientSchemas.email.isValidSync({recipient})).toBe(false);
  },
);

test.each([
  '012345',
  '012 345',
  ' 012-345 ',
  '012–345.',
  '\u202a012345\u202c',
  '０１２３４５',
  '٠١٢٣٤٥',
])('the code "%s" is read as its digits', code => {
  expect(codeSchema.validateSync({code})).toEqual({code: '012345'});
});

test.each(['01234', '0123456', 'O12345'])('the code "%s" is refused', code => {
  expect(() => codeSchema.validateSync({code})).toThrow('Enter the 6 digits');
});

test.each(['ab', 'a/b/c', '__id__', 'zürich', 'a'.repeat(25)])(
  'the handle %s is refused',
  handle => {
    expect(profileFieldsSchema.isValidSync({displayName: 'Anna', handle})).toBe(false);
  },
);

test('any JSON body gives a verdict rather than an exception', () => {
  const value = fc.jsonValue({maxDepth: 1});
  const body = fc.record({
    channel: fc.constantFrom('email', 'phone'),
    recipient: value,
    code: value,
    displayName: value,
    handle: value,
  });

  fc.assert(
    fc.property(body, input => {
      for (const schema of [codeRequestSchema, codeSchema, profileFieldsSchema]) {
        expect(typeof schema.isValidSync(input)).toBe('boolean');
      }
    }),
    {seed: 6},
  );
});
