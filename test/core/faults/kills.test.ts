import { ACTIVITIES } from './activities';
import { withKill } from './faultyPorts';
import { rehearse, seededAmong } from './rehearse';

// Raise it to try every moment.
const KILLS_EACH = Number(process.env.FAULTS_EACH ?? 8);

/** Half come just before a commit, where the most is at stake. */
function killsAmong(moments) {
  const all = [...moments.keys()];
  const commits = all.filter(at => moments[at] === 'commit');

  const chosen = seededAmong(commits, KILLS_EACH / 2);
  const others = all.filter(at => !chosen.includes(at));
  return [...chosen, ...seededAmong(others, KILLS_EACH - chosen.length)];
}

test.each(ACTIVITIES)(
  'a kill while $name loses, doubles and orphans nothing',
  async activity => {
    const { moments, run, expectRecovery } = await rehearse(activity, withKill);

    for (const moment of killsAmong(moments)) {
      await expectRecovery(await run(moment));
    }
  },
);
