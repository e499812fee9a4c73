import {parseArgs} from 'node:util';
import {createRecordLog} from '../domain/feeds/recordLog';
import {readStations} from './feeds/readOcpiFiles';

async function inspectFeed(): Promise<void> {
  const {values} = parseArgs({options: {locations: {type: 'string'}, tariffs: {type: 'string'}}});
  if (!values.locations) {
    throw new Error('Usage: inspect:feed -- --locations FILE [--tariffs FILE]');
  }
  const log = createRecordLog();
  const files = {feedId: 'file', locationsPath: values.locations, tariffsPath: values.tariffs};
  console.log(JSON.stringify(await readStations(files, Date.now(), log)));
  if (log.skippedRecordCount > 0) {
    const examples = log.skippedRecordExamples.join('; ');
    console.error(`Skipped ${log.skippedRecordCount} invalid record(s): ${examples}`);
  }
}

inspectFeed().catch((error: Error) => {
  console.error(error.message.replace(/\s+/g, ' '));
  process.exitCode = 1;
});
