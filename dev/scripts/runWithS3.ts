import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {AwsClient} from 'aws4fetch';
import pRetry from 'p-retry';
import type {S3Settings} from '../../functions/media/s3ObjectStore';

// SeaweedFS also listens on each port plus 10000. Its default volume port is Firestore's.
const PORTS = {s3: 8333, master: 8334, volume: 8335, filer: 8336};

const SETTINGS: S3Settings = {
  bucketUrl: `http://127.0.0.1:${PORTS.s3}/wayvolt-test`,
  region: 'us-east-1',
  accessKeyId: 'test-access-key',
  secretAccessKey: 'test-secret-key',
};

const IDENTITY = {
  name: 'test',
  credentials: [{accessKey: SETTINGS.accessKeyId, secretKey: SETTINGS.secretAccessKey}],
  actions: ['Admin', 'Read', 'Write', 'List'],
};

async function createBucket(): Promise<void> {
  const client = new AwsClient({...SETTINGS, service: 's3', retries: 0});
  const {ok, status} = await client.fetch(SETTINGS.bucketUrl, {method: 'PUT'});
  if (!ok) {
    throw new Error(`Creating ${SETTINGS.bucketUrl} failed with status ${status}`);
  }
}

/** Runs a command with `TEST_S3_SETTINGS` naming an empty bucket of SeaweedFS (`weed` on PATH). */
async function main(): Promise<void> {
  const [command, ...commandArguments] = process.argv.slice(2);
  const directory = await mkdtemp(join(tmpdir(), 'wayvolt-s3-'));
  await writeFile(join(directory, 's3.json'), JSON.stringify({identities: [IDENTITY]}));
  const server = spawn(
    'weed',
    [
      'server',
      '-s3',
      '-ip=127.0.0.1',
      '-ip.bind=127.0.0.1',
      '-master.telemetry=false',
      '-master.volumeSizeLimitMB=64',
      '-s3.port.iceberg=0',
      '-s3.config=s3.json',
      `-dir=${directory}`,
      ...Object.entries(PORTS).map(([name, port]) => `-${name}.port=${port}`),
    ],
    {cwd: directory, stdio: 'ignore'},
  );
  await once(server, 'spawn');
  const serverExit = once(server, 'exit');
  try {
    await pRetry(createBucket, {retries: 120, factor: 1, minTimeout: 500});
    const env = {...process.env, TEST_S3_SETTINGS: JSON.stringify(SETTINGS)};
    [process.exitCode] = await once(
      spawn(command, commandArguments, {stdio: 'inherit', env}),
      'exit',
    );
  } finally {
    server.kill('SIGKILL');
    await serverExit;
    await rm(directory, {recursive: true});
  }
}

void main();
