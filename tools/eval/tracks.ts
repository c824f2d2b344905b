import { writeFileSync } from 'node:fs';

import { runCommand } from '../commands/run-command';
import { allClips } from './data';
import { HARDSHIPS } from './hardships';
import { withWorkers } from './workers';

const OUTPUT = 'training/work/tracks.jsonl';
const TAKES = {
  plain: {},
  dim: HARDSHIPS['dim and noisy'],
  distant: { filter: [HARDSHIPS['half size'].filter, HARDSHIPS.shaken.filter].join() },
};

// The posture model learns from what the app's own tracker sees in the training clips.
runCommand(() =>
  withWorkers(async (workers) => {
    const lines = allClips()
      .filter(({ split }) => split === 'train')
      .flatMap(({ id, file }) =>
        Object.entries(TAKES).map(async ([take, options]) =>
          JSON.stringify({ id, take, rows: await workers.track(file, options) }),
        ),
      );
    writeFileSync(OUTPUT, (await Promise.all(lines)).join('\n'));
    console.log(`Wrote ${lines.length} tracks to ${OUTPUT}`);
  }),
);
