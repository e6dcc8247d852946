import { runScript } from '../../scripts/support/runScript';
import { settings } from '../../scripts/support/settings';
import { createContext } from '../../server/src/context';
import { users } from '../../server/src/db/schema';
import { closePool, createPool } from '../../server/src/db/pool';
import { createLogger } from '../../server/src/logger';
import { createTarget } from '../../server/src/modules/standards/targets';
import { createPublisher } from '../../server/src/realtime/publisher';
import { createSocketServer } from '../../server/src/realtime/socketServer';
import { createSeededRandom } from './chooseAnswer';
import {
  gradeSixTerm,
  preAlgebraTerm,
  reflectionTarget,
  unitRatesExitTicket,
} from './content/mathAssessments';
import { lifeScienceTerm } from './content/scienceAssessments';
import { getPastDate, TERM_DAY_COUNT, type SeedContext } from './seedContext';
import { seedFollowUps } from './seedFollowUps';
import { seedHistory } from './seedHistory';
import { createLibrary } from './seedLibrary';
import { seedSchool } from './seedSchool';

const RANDOM_SEED = 1;

function createManualClock(start: Date) {
  let instant = start;
  return {
    now: () => instant,
    set(nextInstant: Date) {
      instant = nextInstant;
    },
  };
}

async function seedDemo(context: SeedContext) {
  const { orgId, periodThree, preAlgebra, lifeScience } =
    await seedSchool(context);
  await createTarget(context, periodThree.teacherId, reflectionTarget);
  const library = await createLibrary(context, orgId);
  await seedHistory(context, library, periodThree, gradeSixTerm);
  await seedHistory(context, library, preAlgebra, preAlgebraTerm);
  await seedHistory(context, library, lifeScience, lifeScienceTerm);
  await seedFollowUps(context, library, periodThree);
  context.clock.set(new Date());
  await library.saveAssessment(periodThree.teacherId, unitRatesExitTicket);
}

runScript(async () => {
  const logger = createLogger('warn');
  const pool = createPool(settings.databaseUrl, 1, logger);
  const clock = createManualClock(getPastDate(TERM_DAY_COUNT, 9));
  // This socket server never listens, so the services' events reach no one.
  const publisher = createPublisher(createSocketServer());
  const context = createContext({ pool, publisher, clock, logger });
  const random = createSeededRandom(RANDOM_SEED);
  try {
    // One transaction, so that an interrupted run leaves no partial demo.
    await context.db.transaction(async db => {
      if ((await db.$count(users)) === 0) {
        await seedDemo({ ...context, db, clock, random });
        console.log('Seeded the demo data.');
      }
    });
  } finally {
    await closePool(pool);
  }
});
