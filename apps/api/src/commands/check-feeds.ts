import { readFeedConfig } from '../config.js';
import { checkFeeds } from '../feeds/feed-check.js';
import { createFeedSources } from '../feeds/feed-sources.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  const sources = createFeedSources(readFeedConfig());
  for await (const { subject, parsed, detail } of checkFeeds(sources, new Date())) {
    process.stdout.write(`${parsed ? 'ok    ' : 'FAILED'} ${subject}: ${detail}\n`);
    if (!parsed) process.exitCode = 1;
  }
});
