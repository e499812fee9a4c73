import concurrently from 'concurrently';
import {readDevAddresses} from '../addresses';
import {TEST_LOGINS} from '../seed/testLogins';

const addresses = readDevAddresses(process.env);

console.log(`
Wayvolt is starting. Ctrl-C stops everything.
  Preview     ${addresses.previewUrl}
  API         ${addresses.apiUrl}
  Web viewer  ${addresses.apiUrl}/me
  Mail inbox  ${addresses.devServerUrl}/inbox
Test logins
${TEST_LOGINS.map(({email, password}) => `  ${email}  ${password}`).join('\n')}
`);

concurrently(
  [
    {name: 'preview', command: 'vite --config dev/preview/vite.config.mts --logLevel error'},
    {name: 'metro', command: 'react-native start --no-interactive'},
  ],
  {killOthersOn: 'failure'},
).result.catch(() => process.exit(1));
